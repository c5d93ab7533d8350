import { FREE_WAITING_HOURS } from '@fleetbook/domain/waiting/waiting-time';
import type { Offer } from '@fleetbook/domain/capacity/capacity.schemas';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { useFormatter } from '../../ui/format/use-formatter';
import { IconText } from '../../ui/icon';
import { KeyValueRow } from '../../ui/key-value-row';

interface WaitingRateProps {
  /** An offer or a booking's quote. */
  terms: Pick<Offer, 'waitingRatePerHour' | 'currency'>;
}

/** One line on a card. Renders nothing when waiting is not charged. */
export function WaitingRateText({
  terms: { waitingRatePerHour, currency },
}: WaitingRateProps): ReactElement | null {
  const { formatMoney } = useFormatter();
  if (waitingRatePerHour === null) return null;
  return (
    <IconText
      icon={Hourglass}
      text={`Waiting ${formatMoney(waitingRatePerHour, currency)}/h after ${FREE_WAITING_HOURS} h`}
    />
  );
}

export function WaitingRateRow({
  terms: { waitingRatePerHour, currency },
}: WaitingRateProps): ReactElement | null {
  const { formatMoney } = useFormatter();
  if (waitingRatePerHour === null) return null;
  return (
    <KeyValueRow
      variant="item"
      label="Waiting time"
      detail={`After ${FREE_WAITING_HOURS} free hours at each stop`}
      value={`${formatMoney(waitingRatePerHour, currency)}/h`}
    />
  );
}

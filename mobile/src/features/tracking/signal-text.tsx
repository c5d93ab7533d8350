import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import type { ReactElement } from 'react';

import { formatTimeAgo } from '../../ui/format/durations';
import { useFormatter } from '../../ui/format/use-formatter';
import { Text } from '../../ui/text';
import { useSignal } from './use-signal';

export const MISSING_SIGNAL_TEXTS = { notShared: 'Location not shared', noPosition: 'No position yet' };

/** Says how fresh the position is, or why there is none. Renders nothing outside a trip. */
export function SignalText({ delivery }: { delivery: Delivery }): ReactElement | null {
  const formatter = useFormatter();
  const { state, position, now } = useSignal(delivery);
  if (!isInGroup(delivery.status, 'onTheRoad')) return null;

  function describeSignal(): string {
    if (state === 'notShared') return MISSING_SIGNAL_TEXTS.notShared;
    if (position === null) return MISSING_SIGNAL_TEXTS.noPosition;
    return state === 'live'
      ? `Updated ${formatTimeAgo(position.at, now)}`
      : `No signal since ${formatter.formatShortDayTime(position.at)}`;
  }

  const needsAttention = state === 'stale' || state === 'notShared';
  return (
    <Text
      variant={needsAttention ? 'captionStrong' : 'caption'}
      tone={needsAttention ? 'warning' : 'secondary'}
      tabular
    >
      {describeSignal()}
    </Text>
  );
}

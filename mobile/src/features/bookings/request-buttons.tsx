import { hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ReactElement } from 'react';

import { useOfflineReason } from '../../sync/use-is-offline';
import { Button, type ButtonProps, ButtonRow } from '../../ui/button';
import { Column } from '../../ui/layout';
import { CounterOfferLink, CounterOfferNotice } from './counter-offer-action';
import type { OpenSheet } from './use-booking-sheet';

interface RequestButtonsProps extends Pick<ButtonProps, 'size'> {
  delivery: Delivery;
  now: Date;
  openSheet: OpenSheet;
}

export function RequestButtons({ delivery, now, size, openSheet }: RequestButtonsProps): ReactElement {
  const offlineReason = useOfflineReason('reply');
  const hasPickupEnded = hasWindowEnded(delivery.pickup, now);
  const endedReason = hasPickupEnded ? 'It is too late to accept.' : undefined;
  const canAccept = offlineReason === undefined && !hasPickupEnded;
  const subject = `${delivery.reference} from ${delivery.shipperName}`;

  return (
    <Column gap="sm">
      <CounterOfferNotice delivery={delivery} />
      <ButtonRow disabledReason={offlineReason ?? endedReason}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${subject}`}
          variant="secondary"
          size={size}
          isDisabled={offlineReason !== undefined}
          onPress={() => openSheet('decline', delivery)}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${subject}`}
          size={size}
          isDisabled={!canAccept}
          onPress={() => openSheet('assignment', delivery)}
        />
      </ButtonRow>
      {canAccept && <CounterOfferLink delivery={delivery} />}
    </Column>
  );
}

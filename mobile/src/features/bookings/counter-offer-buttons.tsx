import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { describeError } from '../../sync/describe-error';
import { hasErrorCode } from '../../sync/error-checks';
import { useApiMutation } from '../../sync/use-api-mutation';
import { useConfirmedWrite } from '../../sync/use-confirmed-write';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Button, ButtonRow } from '../../ui/button';
import { useToast } from '../../ui/toast';
import { acceptCounterOffer, declineCounterOffer } from './counter-offer.api';

const CONFLICT_ALERT = {
  title: 'Truck already booked',
  message: 'It has taken another job at that time. Decline this offer to find another truck.',
};

interface CounterOfferButtonsProps {
  bookingId: string;
  /** The offered price, formatted. */
  price: string;
  hasPickupEnded: boolean;
}

/** The shipper's answer to a counter-offer. */
export function CounterOfferButtons({
  bookingId,
  price,
  hasPickupEnded,
}: CounterOfferButtonsProps): ReactElement {
  const { dialogs } = useDependencies();
  const toast = useToast();
  const offlineReason = useOfflineReason('answer');
  const acceptance = useApiMutation(acceptCounterOffer, {
    invalidates: ['deliveries'],
    onSuccess: () => toast.showSuccess(`Booked for ${price}`),
  });
  const decline = useApiMutation(declineCounterOffer, { invalidates: ['deliveries'] });
  const confirmDecline = useConfirmedWrite(
    decline,
    {
      title: `Decline ${price}?`,
      message: 'The delivery becomes a draft again, so you can book another truck.',
      confirmLabel: 'Decline offer',
      cancelLabel: 'Keep it',
    },
    () => toast.showSuccess('Counter-offer declined'),
  );

  const showRefusal = (error: Error): void =>
    void dialogs.showAlert(hasErrorCode(error, 'truck-conflict') ? CONFLICT_ALERT : describeError(error));

  return (
    <ButtonRow disabledReason={offlineReason ?? (hasPickupEnded ? 'The pickup time has passed.' : undefined)}>
      <Button
        label="Decline"
        variant="secondary"
        isLoading={decline.isPending}
        isDisabled={offlineReason !== undefined || acceptance.isPending}
        onPress={() => void confirmDecline(bookingId)}
      />
      <Button
        label={`Accept ${price}`}
        isLoading={acceptance.isPending}
        isDisabled={offlineReason !== undefined || hasPickupEnded || decline.isPending}
        onPress={() => acceptance.mutate(bookingId, { onError: showRefusal })}
      />
    </ButtonRow>
  );
}

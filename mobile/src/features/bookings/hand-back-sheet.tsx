import { type HandBack, handBackSchema } from '@fleetbook/domain/bookings/bookings.schemas';
import type { ReactElement } from 'react';

import { useApiMutation } from '../../sync/use-api-mutation';
import { useOfflineReason } from '../../sync/use-is-offline';
import { useToast } from '../../ui/toast';
import type { BookingSheetProps } from './booking-sheet-props';
import { handBackBooking } from './bookings.api';
import { ReasonSheet } from './reason-sheet';

const SUGGESTIONS = ['Truck broke down', 'Driver unavailable', 'Previous job is late'];

export function HandBackSheet({ delivery, booking, onClose, onDeclined }: BookingSheetProps): ReactElement {
  const toast = useToast();
  const offlineReason = useOfflineReason('hand this job back');
  const mutation = useApiMutation(
    (client, handBack: HandBack) => handBackBooking(client, booking.id, handBack),
    {
      invalidates: ['deliveries'],
    },
  );

  return (
    <ReasonSheet
      title="Hand this job back?"
      subtitle="This cancels the booking and frees your truck and driver. Shippers see how many jobs you hand back."
      label="Reason"
      hint={`${delivery.shipperName} will see it.`}
      suggestions={SUGGESTIONS}
      submitLabel="Hand back"
      disabledReason={offlineReason}
      schema={handBackSchema}
      onClose={onClose}
      onSubmit={async (handBack) => {
        await mutation.mutateAsync(handBack);
        toast.showSuccess(`${delivery.reference} handed back`);
        onDeclined();
      }}
    />
  );
}

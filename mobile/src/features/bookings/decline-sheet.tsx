import { type Decline, declineSchema } from '@fleetbook/domain/bookings/bookings.schemas';
import type { ReactElement } from 'react';

import { useApiMutation } from '../../sync/use-api-mutation';
import { useOfflineReason } from '../../sync/use-is-offline';
import { useFormatter } from '../../ui/format/use-formatter';
import { useToast } from '../../ui/toast';
import { formatJob } from './booking-labels';
import type { BookingSheetProps } from './booking-sheet-props';
import { declineBooking } from './bookings.api';
import { ReasonSheet } from './reason-sheet';

const SUGGESTIONS = ['No truck free', 'No driver free', 'Times do not work'];

export function DeclineSheet({ delivery, booking, onClose, onDeclined }: BookingSheetProps): ReactElement {
  const formatter = useFormatter();
  const toast = useToast();
  const offlineReason = useOfflineReason('decline this request');
  const mutation = useApiMutation((client, decline: Decline) => declineBooking(client, booking.id, decline), {
    invalidates: ['deliveries'],
  });

  return (
    <ReasonSheet
      title="Decline this request?"
      subtitle={formatJob(delivery, formatter)}
      label="Reason (optional)"
      hint={`${delivery.shipperName} will see it.`}
      suggestions={SUGGESTIONS}
      submitLabel="Decline request"
      disabledReason={offlineReason}
      schema={declineSchema}
      onClose={onClose}
      onSubmit={async (decline) => {
        await mutation.mutateAsync(decline);
        toast.showSuccess('Request declined');
        onDeclined();
      }}
    />
  );
}

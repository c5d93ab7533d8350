import { type TripClosure, tripClosureSchema } from '@fleetbook/domain/tracking/tracking.schemas';
import type { ReactElement } from 'react';

import { useOfflineReason } from '../../sync/use-is-offline';
import { useToast } from '../../ui/toast';
import { useDeliveryMutation } from '../deliveries/deliveries.queries';
import { closeTrip } from '../tracking/tracking.api';
import type { BookingSheetProps } from './booking-sheet-props';
import { ReasonSheet } from './reason-sheet';

const SUGGESTIONS = ['Cargo not ready', 'Recipient refused', 'Truck broke down'];

export function CloseTripSheet({ delivery, onClose }: BookingSheetProps): ReactElement {
  const toast = useToast();
  const offlineReason = useOfflineReason('close this job');
  const mutation = useDeliveryMutation((client, closure: TripClosure) =>
    closeTrip(client, delivery.id, closure),
  );

  return (
    <ReasonSheet
      title="Close as not delivered?"
      subtitle="This cancels the job, stops tracking and frees the truck and driver. It cannot be undone or invoiced."
      label="Reason"
      hint={`${delivery.shipperName} will see it.`}
      suggestions={SUGGESTIONS}
      submitLabel="Close job"
      disabledReason={offlineReason}
      schema={tripClosureSchema}
      onClose={onClose}
      onSubmit={async (closure) => {
        await mutation.mutateAsync(closure);
        toast.showSuccess(`${delivery.reference} closed as not delivered`);
        onClose();
      }}
    />
  );
}

import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { getNextDriverStatus, isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';

import { useConfirmedWrite } from '../../../sync/use-confirmed-write';
import { useToast } from '../../../ui/toast';
import { TRIP_STEPS } from '../../bookings/booking-labels';
import type { OpenSheet } from '../../bookings/use-booking-sheet';
import { undoArrival } from '../../tracking/tracking.api';
import { useDeliveryMutation } from '../deliveries.queries';
import type { DeliveryAction } from './actions';

interface CarrierActions {
  /** What the job is waiting for the office to do, if anything. */
  primaryAction: DeliveryAction | undefined;
  actions: DeliveryAction[];
}

/** The carrier's actions on an accepted job. */
export function useCarrierActions(delivery: Delivery, openSheet: OpenSheet): CarrierActions {
  const undoAction = useUndoArrivalAction(delivery.id);
  const { status, booking } = delivery;
  const nextStatus = getNextDriverStatus(status);
  const assignment = { icon: UserRound, run: () => openSheet('assignment', delivery) };
  const handBack = {
    label: 'Hand back job',
    icon: Undo2,
    isDestructive: true,
    run: () => openSheet('handBack', delivery),
  };

  if (status === 'booked') {
    return { primaryAction: { ...assignment, label: 'Choose a driver' }, actions: [handBack] };
  }
  if (nextStatus === undefined) return { primaryAction: undefined, actions: [] };

  const recordAction = {
    label: `Record “${TRIP_STEPS[nextStatus].label}”`,
    description: 'When the driver cannot use the app',
    icon: ClipboardCheck,
    run: () => router.push(`/jobs/${delivery.id}/status`),
  };
  const actions: DeliveryAction[] = isInGroup(status, 'onTheRoad')
    ? [
        { ...assignment, label: 'Hand over to another driver' },
        ...(status === 'atPickup' ? [undoAction] : []),
        {
          label: 'Close as not delivered',
          icon: CircleX,
          isDestructive: true,
          run: () => openSheet('closeTrip', delivery),
        },
      ]
    : [{ ...assignment, label: 'Change driver or truck' }, handBack];

  return booking?.driver?.hasApp
    ? { primaryAction: undefined, actions: [recordAction, ...actions] }
    : { primaryAction: recordAction, actions };
}

function useUndoArrivalAction(deliveryId: string): DeliveryAction {
  const toast = useToast();
  const mutation = useDeliveryMutation(undoArrival);
  const confirmUndo = useConfirmedWrite(
    mutation,
    {
      title: 'Undo the arrival at pickup?',
      message: 'The job returns to Assigned, and tracking stops until the driver arrives.',
      confirmLabel: 'Undo arrival',
    },
    () => toast.showSuccess('Arrival undone'),
  );
  return {
    label: 'Undo “Arrived at pickup”',
    description: 'If it was recorded by mistake',
    icon: Undo2,
    isPending: mutation.isPending,
    run: () => void confirmUndo(deliveryId),
  };
}

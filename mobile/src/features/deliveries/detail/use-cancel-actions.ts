import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { hasReachedPickup } from '@fleetbook/domain/deliveries/delivery-status';
import { ApiError } from '@fleetbook/domain/common/errors';
import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useDependencies } from '../../../ports/dependencies';
import { describeError } from '../../../sync/describe-error';
import { useApiMutation } from '../../../sync/use-api-mutation';
import { useConfirmedWrite } from '../../../sync/use-confirmed-write';
import { useToast } from '../../../ui/toast';
import { cancelBooking } from '../../bookings/bookings.api';
import { cancelDelivery } from '../deliveries.api';
import { useDeliveryMutation } from '../deliveries.queries';
import type { DeliveryAction } from './actions';

/** Withdraws a pending request or cancels an accepted booking. The delivery returns to draft. */
export function useCancelBookingAction({ status, booking }: Delivery): DeliveryAction | undefined {
  const toast = useToast();
  const mutation = useApiMutation(cancelBooking, { invalidates: ['deliveries'] });
  const isRequest = status === 'requested';
  const label = isRequest ? 'Withdraw request' : 'Cancel booking';
  const confirmCancel = useConfirmedWrite(
    mutation,
    {
      title: isRequest ? 'Withdraw this request?' : 'Cancel this booking?',
      message: `${booking?.carrierName} is told. The delivery becomes a draft again, so you can book another truck.`,
      confirmLabel: label,
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
    () => toast.showSuccess(isRequest ? 'Request withdrawn' : 'Booking cancelled'),
  );

  if (booking === null || hasReachedPickup(status)) return undefined;
  return {
    label,
    description: 'Keeps the delivery as a draft',
    icon: Undo2,
    isPending: mutation.isPending,
    run: () => void confirmCancel(booking.id),
  };
}

/** From the arrival at pickup the action stays, and explains why it is refused. */
export function useCancelDeliveryAction({ id, reference, status, booking }: Delivery): DeliveryAction {
  const { dialogs } = useDependencies();
  const toast = useToast();
  const mutation = useDeliveryMutation(cancelDelivery);
  const action = { label: 'Cancel delivery', icon: Ban };
  const confirmCancel = useConfirmedWrite(
    mutation,
    {
      title: `Cancel ${reference}?`,
      message: `${booking ? `${booking.carrierName} is told. ` : ''}This cannot be undone.`,
      confirmLabel: action.label,
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
    () => toast.showSuccess(`${reference} cancelled`),
  );

  if (hasReachedPickup(status)) {
    const refusal = new ApiError(
      'cancellation-too-late',
      `Cannot cancel delivery ${id} in status "${status}"`,
    );
    return {
      ...action,
      description: 'Not possible after the arrival at pickup',
      run: () => void dialogs.showAlert(describeError(refusal)),
    };
  }
  return { ...action, isDestructive: true, isPending: mutation.isPending, run: () => void confirmCancel(id) };
}

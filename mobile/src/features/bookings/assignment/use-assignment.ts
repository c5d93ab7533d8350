import type { Acceptance, Booking } from '@fleetbook/domain/bookings/bookings.schemas';
import type { CurrentBooking, Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { UseMutationResult } from '@tanstack/react-query';

import { useApiMutation } from '../../../sync/use-api-mutation';
import { type Formatter, useFormatter } from '../../../ui/format/use-formatter';
import { useToast } from '../../../ui/toast';
import { acceptBooking, reassignBooking } from '../bookings.api';

interface Wording {
  title: string;
  submitLabel: string;
  successText: string;
}

interface Assignment extends Wording {
  mutation: UseMutationResult<Booking, Error, Acceptance>;
}

function getWording({ status }: Delivery, { quote }: CurrentBooking, formatter: Formatter): Wording {
  switch (status) {
    case 'requested':
      return {
        title: 'Choose a driver',
        submitLabel: quote ? `Accept for ${formatter.formatMoney(quote.price, quote.currency)}` : 'Accept',
        successText: 'Accepted. You will find it in Jobs.',
      };
    case 'booked':
      return { title: 'Choose a driver', submitLabel: 'Assign driver', successText: 'Driver assigned' };
    case 'assigned':
      return { title: 'Change driver or truck', submitLabel: 'Save changes', successText: 'Job updated' };
    default:
      return { title: 'Hand the trip over', submitLabel: 'Hand over', successText: 'Trip handed over' };
  }
}

/** Accepts a request, reassigns a job or hands a trip over, depending on the delivery's status. */
export function useAssignment(
  delivery: Delivery,
  booking: CurrentBooking,
  onSuccess: () => void,
): Assignment {
  const toast = useToast();
  const wording = getWording(delivery, booking, useFormatter());
  const send = delivery.status === 'requested' ? acceptBooking : reassignBooking;

  const mutation = useApiMutation((client, choice: Acceptance) => send(client, booking.id, choice), {
    invalidates: ['deliveries'],
    onSuccess: () => {
      toast.showSuccess(wording.successText);
      onSuccess();
    },
  });
  return { ...wording, mutation };
}

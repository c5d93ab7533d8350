import type { Offer } from '@fleetbook/domain/capacity/capacity.schemas';
import { router } from 'expo-router';

import { useDependencies } from '../../ports/dependencies';
import { hasErrorCode } from '../../sync/error-checks';
import { useApiMutation } from '../../sync/use-api-mutation';
import { useClientId } from '../../sync/use-client-id';
import { useFormatter } from '../../ui/format/use-formatter';
import { useToast } from '../../ui/toast';
import { createBooking } from '../bookings/bookings.api';

export interface OfferBooking {
  bookOffer: (offer: Offer) => void;
  /** The slot that is being booked, until the screen has closed. */
  pendingSlotId: string | undefined;
  error: Error | null;
}

/** Every attempt sends the same booking id, so a double tap or a retry makes one request. */
export function useBookOffer(deliveryId: string): OfferBooking {
  const { dialogs } = useDependencies();
  const formatter = useFormatter();
  const toast = useToast();
  const { id } = useClientId();
  const mutation = useApiMutation(createBooking, { invalidates: ['deliveries'] });

  function bookOffer(offer: Offer): void {
    mutation.mutate(
      {
        id,
        deliveryId,
        slotId: offer.slotId,
        expectedPrice: offer.price,
        expectedWaitingRate: offer.waitingRatePerHour,
      },
      {
        onSuccess: ({ carrierName }) => {
          toast.showSuccess(`Request sent to ${carrierName}`);
          router.dismissTo(`/deliveries/${deliveryId}`);
        },
        onError: (error) => {
          const newPrice = hasErrorCode(error, 'price-changed') ? error.details?.price : undefined;
          if (newPrice !== undefined) void confirmNewPrice(offer, newPrice);
        },
      },
    );
  }

  async function confirmNewPrice(offer: Offer, newPrice: string): Promise<void> {
    const oldAmount = formatter.formatMoney(offer.price, offer.currency);
    const newAmount = formatter.formatMoney(newPrice, offer.currency);
    const isConfirmed = await dialogs.confirm({
      title: 'The price has changed',
      message: `${offer.carrierName} now charges ${newAmount} instead of ${oldAmount}.`,
      confirmLabel: `Book for ${newAmount}`,
    });
    if (isConfirmed) bookOffer({ ...offer, price: newPrice });
  }

  return {
    bookOffer,
    pendingSlotId: mutation.isPending || mutation.isSuccess ? mutation.variables.slotId : undefined,
    error: hasErrorCode(mutation.error, 'price-changed') ? null : mutation.error,
  };
}

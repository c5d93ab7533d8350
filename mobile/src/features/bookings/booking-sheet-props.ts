import type { CurrentBooking, Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';

export interface BookingSheetProps {
  delivery: Delivery;
  booking: CurrentBooking;
  onClose: () => void;
  /** Called after the carrier has declined or handed back, and can therefore no longer read the delivery. */
  onDeclined: () => void;
}

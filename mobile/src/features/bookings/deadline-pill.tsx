import { hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import type { CurrentBooking } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import type { ReactElement } from 'react';

import { useFormatter } from '../../ui/format/use-formatter';
import { Pill } from '../../ui/pill';

export function DeadlinePill({
  booking,
  pickup,
  now,
}: {
  booking: CurrentBooking;
  pickup: Stop;
  now: Date;
}): ReactElement {
  const formatter = useFormatter();
  const remainingMs = Date.parse(booking.respondBy) - now.getTime();

  if (hasWindowEnded(pickup, now)) return <Pill label="Pickup time passed" tone="neutral" />;
  if (booking.quote?.counterPrice) return <Pill label="Offer sent" tone="accent" />;
  if (remainingMs <= 0) return <Pill label="Reply overdue" tone="danger" />;
  return <Pill label={`Reply in ${formatter.formatDuration(remainingMs)}`} tone="warning" />;
}

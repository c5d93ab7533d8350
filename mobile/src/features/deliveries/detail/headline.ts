import { calculateExpiry, hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import type { CurrentBooking, Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { DriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import { getStatusTime } from '@fleetbook/domain/tracking/trip-history';

import type { Formatter } from '../../../ui/format/use-formatter';
import { formatPriceBasis } from '../../bookings/booking-labels';
import { formatAddress, formatLoad, formatRoute, formatStopWindow } from '../delivery-labels';

export interface Headline {
  title: string;
  detail: string;
  /** What needs attention, or why the delivery came back or ended. */
  warning?: { title: string; text?: string };
}

interface HeadlineContext {
  isCarrier: boolean;
  now: Date;
  formatter: Formatter;
}

/** The answer that the screen leads with. Undefined while the arrival estimate is that answer. */
export function describeHeadline(delivery: Delivery, context: HeadlineContext): Headline | undefined {
  const { status, booking } = delivery;
  if (status === 'cancelled') return describeCancellation(delivery, context);
  if (booking === null) return describeDraft(delivery, context);

  switch (status) {
    case 'requested':
      return context.isCarrier
        ? describeIncomingRequest(delivery, booking, context)
        : describeSentRequest(delivery, booking, context);
    case 'booked':
    case 'assigned':
      return describeUpcomingPickup(delivery, booking, context);
    case 'atDropoff':
      return describeDropoff(delivery, status, 'Arrived', context);
    case 'delivered':
      return describeDropoff(delivery, status, 'Delivered', context);
    default:
      return undefined;
  }
}

function describeDraft(delivery: Delivery, { now, formatter }: HeadlineContext): Headline {
  const headline = {
    title: formatRoute(delivery),
    detail: `No truck yet · ${formatter.formatDistance(delivery.distanceKm)} · ${formatLoad(delivery, formatter)}`,
  };
  const lastEvent = delivery.timeline.at(-1);

  if (lastEvent?.type === 'declined') {
    const text = lastEvent.note === null ? 'They gave no reason.' : `“${lastEvent.note}”`;
    return { ...headline, warning: { title: `${lastEvent.carrierName} declined`, text } };
  }
  if (lastEvent?.type === 'handedBack') {
    return {
      ...headline,
      warning: { title: `${lastEvent.carrierName} handed it back`, text: `“${lastEvent.note}”` },
    };
  }
  if (lastEvent?.type === 'expired') {
    return {
      ...headline,
      warning: { title: `${lastEvent.carrierName} did not reply`, text: 'The request has expired.' },
    };
  }
  if (hasWindowEnded(delivery.pickup, now)) {
    return {
      ...headline,
      warning: { title: 'The pickup time has passed', text: 'Choose a new one to book a truck.' },
    };
  }
  return headline;
}

function describeIncomingRequest(
  delivery: Delivery,
  { quote }: CurrentBooking,
  { formatter }: HeadlineContext,
): Headline | undefined {
  if (quote === null) return undefined;
  return {
    title: formatter.formatMoney(quote.price, quote.currency),
    detail: `${formatRoute(delivery)} · ${formatPriceBasis(delivery.distanceKm, quote, formatter)}`,
  };
}

function describeSentRequest(
  delivery: Delivery,
  { carrierName, respondBy, quote }: CurrentBooking,
  { now, formatter }: HeadlineContext,
): Headline {
  if (quote?.counterPrice) {
    const note = quote.counterNote === null ? '' : `\n“${quote.counterNote}”`;
    return {
      title: formatter.formatMoney(quote.counterPrice, quote.currency),
      detail: `${carrierName} offers this instead of ${formatter.formatMoney(quote.price, quote.currency)}.${note}`,
    };
  }

  const remainingMs = Date.parse(respondBy) - now.getTime();
  const deadline = formatter.formatShortDayTime(respondBy);
  if (remainingMs > 0) {
    return {
      title: `Reply due by ${deadline}`,
      detail: `${carrierName} has ${formatter.formatDuration(remainingMs)} left to accept or decline.`,
    };
  }

  const expiry = formatter.formatShortDayTime(calculateExpiry(respondBy));
  return {
    title: 'Reply overdue',
    detail: `Due ${deadline} · expires ${expiry}`,
    warning: hasWindowEnded(delivery.pickup, now)
      ? { title: 'The pickup time has passed', text: 'Withdraw the request, then choose a new pickup time.' }
      : { title: `${carrierName} has not replied`, text: 'Keep waiting, or book another truck.' },
  };
}

function describeUpcomingPickup(
  delivery: Delivery,
  booking: CurrentBooking,
  { isCarrier, now, formatter }: HeadlineContext,
): Headline {
  const { pickup } = delivery;
  const headline = {
    title: `Pickup ${formatter.formatShortDayTime(pickup.windowStart, pickup.timeZone)}`,
    detail: `${formatAddress(pickup)}\nPickup window: ${formatStopWindow(pickup, formatter)}`,
  };

  if (booking.driver === null) {
    const warning = isCarrier
      ? { title: 'This job needs a driver', text: 'Its driver is no longer in your company.' }
      : {
          title: 'No driver yet',
          text: `The truck stays booked while ${booking.carrierName} chooses another driver.`,
        };
    return { ...headline, warning };
  }
  if (hasWindowEnded(pickup, now)) {
    return {
      ...headline,
      warning: { title: 'Pickup missed', text: 'The window has ended and no arrival is recorded.' },
    };
  }
  return headline;
}

function describeDropoff(
  { dropoff, timeline }: Delivery,
  status: DriverStatus,
  verb: string,
  { formatter }: HeadlineContext,
): Headline {
  const at = getStatusTime(timeline, status);
  return {
    title: at === undefined ? verb : `${verb} ${formatter.formatShortDayTime(at, dropoff.timeZone)}`,
    detail: `${formatAddress(dropoff)}\nDrop-off window: ${formatStopWindow(dropoff, formatter)}`,
  };
}

function describeCancellation(delivery: Delivery, { isCarrier, formatter }: HeadlineContext): Headline {
  const ending = delivery.timeline.find(({ type }) => type === 'cancelled' || type === 'notDelivered');
  const detail = `${formatRoute(delivery)} · ${formatter.formatDayTime(ending?.at ?? delivery.updatedAt)}`;

  if (ending?.type === 'notDelivered') {
    return {
      title: 'Not delivered',
      detail,
      warning: { title: `${ending.carrierName} closed the trip`, text: `“${ending.note}”` },
    };
  }
  return { title: isCarrier ? 'Cancelled by the shipper' : 'Delivery cancelled', detail };
}

import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { DRIVER_STATUSES, type DriverStatus, isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import type { TimelineEvent, TimelineEventType } from '@fleetbook/domain/deliveries/timeline.schemas';
import { PROBLEM_LABELS } from '@fleetbook/domain/problems/problems.schemas';
import { getStatusTime, getTripEvents } from '@fleetbook/domain/tracking/trip-history';

import type { Formatter } from '../../../ui/format/use-formatter';
import type { TimelineItem } from '../../../ui/timeline';
import { TRIP_STEPS } from '../../bookings/booking-labels';
import { describeTimeOnSite } from '../../waiting/time-on-site';
import { formatAddress, formatLoad, formatStopWindow, STOP_LABELS, type StopKind } from '../delivery-labels';

export const EVENT_TITLES: Record<TimelineEventType, string> = {
  requested: 'Booking requested',
  countered: 'Counter-offer made',
  counterDeclined: 'Counter-offer declined',
  counterExpired: 'Counter-offer expired',
  accepted: 'Booking accepted',
  declined: 'Request declined',
  expired: 'Request expired',
  bookingCancelled: 'Booking cancelled',
  handedBack: 'Job handed back',
  cancelled: 'Delivery cancelled',
  driverChanged: 'Driver changed',
  driverRemoved: 'Driver removed',
  truckChanged: 'Truck changed',
  atPickup: TRIP_STEPS.atPickup.label,
  inTransit: TRIP_STEPS.inTransit.label,
  atDropoff: TRIP_STEPS.atDropoff.label,
  delivered: TRIP_STEPS.delivered.label,
  arrivalUndone: 'Arrival undone',
  notDelivered: 'Not delivered',
  problemReported: 'Problem reported',
  problemResolved: 'Problem resolved',
};

const FAILED_TYPES: TimelineEventType[] = [
  'declined',
  'counterDeclined',
  'counterExpired',
  'expired',
  'bookingCancelled',
  'handedBack',
  'problemReported',
  'cancelled',
  'notDelivered',
];

/** What has happened, earlier bookings included, followed by the stops that are still ahead. */
export function createTimelineItems(delivery: Delivery, now: Date, formatter: Formatter): TimelineItem[] {
  const tripEvents = getTripEvents(delivery.timeline);
  // A driver's entry that follows the office's entry for the same status is shown within that one.
  const lateEntries = tripEvents.filter(
    (event, index) =>
      isDriverStatus(event.type) && tripEvents.findIndex(({ type }) => type === event.type) < index,
  );
  const events = delivery.timeline.filter((event) => !lateEntries.includes(event));
  const progressEvents = events.filter(
    ({ type }) => type !== 'problemReported' && type !== 'problemResolved',
  );
  const currentEvent = isInGroup(delivery.status, 'active') ? progressEvents.at(-1) : undefined;

  const pastItems = events.map((event): TimelineItem => {
    const timeZone = isDriverStatus(event.type)
      ? delivery[TRIP_STEPS[event.type].stopKind].timeZone
      : undefined;
    const lateEntry = tripEvents.includes(event)
      ? lateEntries.find(({ type }) => type === event.type)
      : undefined;
    const lines = [
      describeEvent(event, delivery, formatter),
      event.recordedBy && `Recorded by ${event.recordedBy}`,
      lateEntry && `Driver’s own entry: ${formatter.formatShortDayTime(lateEntry.at, timeZone)}`,
      ...(tripEvents.includes(event) ? describeTimeOnSite(delivery, event.type, now, formatter) : []),
    ];
    const progressState = event === currentEvent ? 'current' : 'done';
    return {
      key: event.id,
      title: event.problem ? `Problem: ${PROBLEM_LABELS[event.problem.type]}` : EVENT_TITLES[event.type],
      subtitle: lines.filter(Boolean).join('\n') || undefined,
      time: formatter.formatShortDayTime(event.at, timeZone),
      state: FAILED_TYPES.includes(event.type) ? 'failed' : progressState,
    };
  });
  return [...pastItems, ...createUpcomingItems(delivery, formatter)];
}

function isDriverStatus(type: TimelineEventType): type is DriverStatus {
  return DRIVER_STATUSES.some((status) => status === type);
}

function describeEvent(event: TimelineEvent, delivery: Delivery, formatter: Formatter): string | null {
  const quote = event.bookingId === delivery.bookingId ? delivery.booking?.quote : undefined;
  switch (event.type) {
    case 'requested':
      return `Sent to ${event.carrierName}`;
    case 'countered':
    case 'counterDeclined':
    case 'counterExpired':
    case 'expired':
    case 'bookingCancelled':
      return event.carrierName;
    case 'accepted':
      return quote ? formatter.formatMoney(quote.price, quote.currency) : event.carrierName;
    case 'declined':
    case 'handedBack':
      return event.note === null ? event.carrierName : `${event.carrierName}: ${event.note}`;
    case 'atPickup':
      return formatAddress(delivery.pickup);
    case 'inTransit':
      return formatLoad(delivery, formatter);
    case 'atDropoff':
      return formatAddress(delivery.dropoff);
    case 'delivered':
      return delivery.proof && `To ${delivery.proof.recipient}`;
    default:
      return event.note;
  }
}

function createUpcomingItems(delivery: Delivery, formatter: Formatter): TimelineItem[] {
  if (!isInGroup(delivery.status, 'active')) return [];
  if (delivery.status === 'atDropoff')
    return [{ key: 'proof', title: 'Proof of delivery', state: 'upcoming' }];

  const kinds: StopKind[] = getStatusTime(delivery.timeline, 'atPickup')
    ? ['dropoff']
    : ['pickup', 'dropoff'];
  return kinds.map((kind) => ({
    key: kind,
    title: STOP_LABELS[kind],
    subtitle: formatAddress(delivery[kind]),
    time: formatStopWindow(delivery[kind], formatter),
    state: 'upcoming',
  }));
}

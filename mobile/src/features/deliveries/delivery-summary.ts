import { hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { DRIVER_STATUSES, type DriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import type { TimelineEventType } from '@fleetbook/domain/deliveries/timeline.schemas';
import { getStatusTime } from '@fleetbook/domain/tracking/trip-history';

import type { Formatter } from '../../ui/format/use-formatter';
import type { TextTone } from '../../ui/theme';
import { formatLoad, type StopKind } from './delivery-labels';

export interface Remark {
  text: string;
  tone: TextTone;
}

const RETURN_TO_DRAFT_TEXTS: Partial<Record<TimelineEventType, string>> = {
  declined: 'declined',
  expired: 'did not reply',
  handedBack: 'handed it back',
};

const STOP_EVENTS: Record<DriverStatus, { kind: StopKind; label: string }> = {
  atPickup: { kind: 'pickup', label: 'Arrived' },
  inTransit: { kind: 'pickup', label: 'Loaded' },
  atDropoff: { kind: 'dropoff', label: 'Arrived' },
  delivered: { kind: 'dropoff', label: 'Delivered' },
};

/** Names the other side of the booking, or the cargo while there is none. */
export function describeParties(delivery: Delivery, isCarrier: boolean, formatter: Formatter): string {
  const { booking } = delivery;
  if (booking === null) return `${delivery.cargo} · ${formatLoad(delivery, formatter)}`;
  const weight = formatter.formatWeight(delivery.weightKg);
  return isCarrier
    ? `${delivery.shipperName} · ${booking.driver?.name ?? weight}`
    : `${booking.carrierName} · ${weight}`;
}

/** The latest thing that the driver recorded at each stop, such as "Loaded 06:10". */
export function describeStopTimes(
  delivery: Delivery,
  formatter: Formatter,
): Partial<Record<StopKind, string>> {
  const times: Partial<Record<StopKind, string>> = {};
  for (const status of DRIVER_STATUSES) {
    const { kind, label } = STOP_EVENTS[status];
    const at = getStatusTime(delivery.timeline, status);
    if (at !== undefined)
      times[kind] = `${label} ${formatter.formatShortDayTime(at, delivery[kind].timeZone)}`;
  }
  return times;
}

/** "Reply due in 3 h" or "Reply overdue" */
function describeReplyDeadline(respondBy: string, now: Date, formatter: Formatter): Remark {
  const remainingMs = Date.parse(respondBy) - now.getTime();
  return remainingMs > 0
    ? { text: `Reply due in ${formatter.formatDuration(remainingMs)}`, tone: 'secondary' }
    : { text: 'Reply overdue', tone: 'danger' };
}

/** Says why a delivery that is not on the road needs attention, or why it ended. */
export function describeRemark(
  delivery: Delivery,
  isCarrier: boolean,
  now: Date,
  formatter: Formatter,
): Remark | undefined {
  const lastEvent = delivery.timeline.at(-1);
  if (delivery.booking?.quote?.counterPrice) {
    return isCarrier
      ? { text: 'Waiting for their answer', tone: 'secondary' }
      : { text: 'Waiting for your answer', tone: 'warning' };
  }
  if (delivery.status === 'requested' && delivery.booking !== null) {
    return describeReplyDeadline(delivery.booking.respondBy, now, formatter);
  }
  if (lastEvent?.type === 'notDelivered') {
    return { text: appendReason('Not delivered', lastEvent.note), tone: 'danger' };
  }
  if (delivery.status !== 'draft') return undefined;
  if (hasWindowEnded(delivery.pickup, now)) return { text: 'The pickup time has passed', tone: 'warning' };

  const outcome = lastEvent && RETURN_TO_DRAFT_TEXTS[lastEvent.type];
  if (outcome === undefined) return undefined;
  const text = `${lastEvent?.carrierName ?? 'The carrier'} ${outcome}`;
  return { text: appendReason(text, lastEvent?.note), tone: 'warning' };
}

function appendReason(text: string, reason: string | null | undefined): string {
  return reason ? `${text}: ${reason}` : text;
}

import { hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { DRIVER_STATUSES, type DriverStatus, isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import type { TimelineEventType } from '@fleetbook/domain/deliveries/timeline.schemas';
import type { ArrivalEstimate } from '@fleetbook/domain/tracking/arrival-estimate';
import { getSignalState } from '@fleetbook/domain/tracking/signal-state';
import { getStatusTime } from '@fleetbook/domain/tracking/trip-history';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Formatter } from '../../ui/format/use-formatter';
import type { TextTone } from '../../ui/theme';
import type { StopKind } from './delivery-labels';

export interface Remark {
  text: string;
  tone: TextTone;
}

const RETURN_TO_DRAFT_TEXTS: Partial<Record<TimelineEventType, string>> = {
  declined: 'declined',
  expired: 'did not reply',
};

const STOP_EVENTS: Record<DriverStatus, { kind: StopKind; label: string }> = {
  atPickup: { kind: 'pickup', label: 'Arrived' },
  inTransit: { kind: 'pickup', label: 'Loaded' },
  atDropoff: { kind: 'dropoff', label: 'Arrived' },
  delivered: { kind: 'dropoff', label: 'Delivered' },
};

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
export function describeReplyDeadline(respondBy: string, now: Date, formatter: Formatter): Remark {
  const remainingMs = Date.parse(respondBy) - now.getTime();
  return remainingMs > 0
    ? { text: `Reply due in ${formatter.formatDuration(remainingMs)}`, tone: 'secondary' }
    : { text: 'Reply overdue', tone: 'danger' };
}

export function describePunctuality({ lateMinutes }: ArrivalEstimate, formatter: Formatter): Remark {
  return lateMinutes === 0
    ? { text: 'On time', tone: 'success' }
    : { text: `${formatter.formatDuration(lateMinutes * millisecondsInMinute)} late`, tone: 'warning' };
}

function describeSignal(delivery: Delivery, now: Date, formatter: Formatter): Remark | undefined {
  const state = getSignalState(delivery, delivery.lastPos, now);
  if (state === 'live') return undefined;
  if (state === 'notShared') return { text: 'Location not shared', tone: 'warning' };
  return delivery.lastPos === null
    ? { text: 'Waiting for the first location', tone: 'secondary' }
    : { text: `Last seen ${formatter.formatAge(delivery.lastPos.at, now)} ago`, tone: 'warning' };
}

/** Says why a delivery needs attention, or why it ended. */
export function describeRemark(delivery: Delivery, now: Date, formatter: Formatter): Remark | undefined {
  const lastEvent = delivery.timeline.at(-1);
  if (delivery.status === 'requested' && delivery.booking !== null) {
    return describeReplyDeadline(delivery.booking.respondBy, now, formatter);
  }
  if (isInGroup(delivery.status, 'onTheRoad')) return describeSignal(delivery, now, formatter);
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

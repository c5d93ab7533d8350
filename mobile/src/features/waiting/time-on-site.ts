import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { StopKind } from '@fleetbook/domain/deliveries/stops.schemas';
import type { TimelineEventType } from '@fleetbook/domain/deliveries/timeline.schemas';
import {
  calculateVisit,
  FREE_WAITING_HOURS,
  getCompletedVisits,
} from '@fleetbook/domain/waiting/waiting-time';
import type { StopVisit } from '@fleetbook/domain/waiting/waiting.schemas';
import { addHours } from 'date-fns/addHours';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Formatter } from '../../ui/format/use-formatter';

const STOP_BY_ARRIVAL: Partial<Record<TimelineEventType, StopKind>> = {
  atPickup: 'pickup',
  atDropoff: 'dropoff',
};

/** The timeline's lines under an arrival: the time on site and, with a booked rate, what of it is billable. */
export function describeTimeOnSite(
  delivery: Delivery,
  eventType: TimelineEventType,
  now: Date,
  formatter: Formatter,
): string[] {
  const stopKind = STOP_BY_ARRIVAL[eventType];
  if (stopKind === undefined) return [];
  const isOnSite = delivery.status === eventType;
  const visit = isOnSite
    ? calculateVisit(delivery, stopKind, now.toISOString())
    : getCompletedVisits(delivery).find((completed) => completed.stopKind === stopKind);
  if (visit === undefined) return [];

  const durationMs = Date.parse(visit.leftAt) - Date.parse(visit.arrivedAt);
  if (durationMs < millisecondsInMinute) return [];
  const duration = `On site ${formatter.formatDuration(durationMs)}${isOnSite ? ' so far' : ''}`;
  if (!delivery.booking?.quote?.waitingRatePerHour) return [duration];

  const freeUntil = addHours(visit.countedFrom, FREE_WAITING_HOURS);
  if (isOnSite && !visit.isLateArrival && now < freeUntil) {
    return [
      duration,
      `Waiting is free until ${formatter.formatShortDayTime(freeUntil, delivery[stopKind].timeZone)}`,
    ];
  }
  return durationMs > FREE_WAITING_HOURS * millisecondsInHour
    ? [duration, describeBillableTime(visit, formatter)]
    : [duration];
}

export function describeBillableTime(
  { isLateArrival, billableHours }: StopVisit,
  formatter: Formatter,
): string {
  if (isLateArrival) return 'No billable waiting: arrived after the window';
  if (billableHours === 0) return 'No billable waiting';
  return `${formatter.formatDuration(billableHours * millisecondsInHour)} billable waiting`;
}

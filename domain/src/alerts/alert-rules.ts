import { millisecondsInMinute } from 'date-fns/constants';

import { hasWindowEnded } from '../bookings/booking-rules';
import type { Delivery } from '../deliveries/deliveries.schemas';
import { isInGroup } from '../deliveries/delivery-status';
import { getOpenProblems } from '../problems/open-problems';
import { estimateArrival } from '../tracking/arrival-estimate';
import { isPositionLive } from '../tracking/signal-state';
import { getStatusTime } from '../tracking/trip-history';
import { type AlertType, alertTypeSchema } from './alerts.schemas';

const LATE_THRESHOLD_MINUTES = 10;
const SILENCE_THRESHOLD_MS = 30 * millisecondsInMinute;

export interface MonitoredDelivery extends Pick<
  Delivery,
  | 'status'
  | 'truckType'
  | 'distanceKm'
  | 'pickup'
  | 'dropoff'
  | 'bookingId'
  | 'lastPos'
  | 'timeline'
  | 'alerts'
> {
  hasDriverApp: boolean;
}

/**
 * Returns the alerts that apply now. `delivery.alerts` holds those that applied before: an alert ends on a
 * stricter condition than it starts on, so a value near the threshold does not toggle it.
 */
export function evaluateAlerts(delivery: MonitoredDelivery, now: Date): AlertType[] {
  const isActiveByType: Record<AlertType, boolean> = {
    problem: getOpenProblems(delivery).length > 0,
    pickupMissed: isInGroup(delivery.status, 'upcoming') && hasWindowEnded(delivery.pickup, now),
    late: isLate(delivery, now),
    silent: isSilent(delivery, now),
  };
  return alertTypeSchema.options.filter((type) => isActiveByType[type]);
}

function isLate(delivery: MonitoredDelivery, now: Date): boolean {
  if (delivery.status !== 'atPickup' && delivery.status !== 'inTransit') return false;

  const wasLate = delivery.alerts.includes('late');
  const estimate = estimateArrival(delivery, now);
  if (estimate === null) {
    const overdueMinutes = (now.getTime() - Date.parse(delivery.dropoff.windowEnd)) / millisecondsInMinute;
    return wasLate || overdueMinutes >= LATE_THRESHOLD_MINUTES;
  }
  return wasLate ? estimate.lateMinutes > 0 : estimate.lateMinutes >= LATE_THRESHOLD_MINUTES;
}

function isSilent(delivery: MonitoredDelivery, now: Date): boolean {
  const { status, hasDriverApp, lastPos, timeline, alerts } = delivery;
  if (status !== 'inTransit' || !hasDriverApp) return false;
  if (alerts.includes('silent')) return lastPos === null || !isPositionLive(lastPos, now);

  const handover = timeline.filter(({ type }) => type === 'driverChanged').at(-1);
  const contactTimes = [lastPos?.at, getStatusTime(timeline, 'inTransit'), handover?.at];
  return contactTimes.every(
    (at) => at === undefined || now.getTime() - Date.parse(at) >= SILENCE_THRESHOLD_MS,
  );
}

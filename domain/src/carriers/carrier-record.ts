import type { Stop } from '../deliveries/stops.schemas';
import type { CarrierRecord } from './carriers.schemas';

/** Below this number of delivered jobs, a carrier is new and has no on-time percentage. */
export const MIN_RATED_JOB_COUNT = 5;

/** The arrival counts, not the unloading, which depends on the recipient. */
export function isOnTime(dropoff: Pick<Stop, 'windowEnd'>, arrivedAt: Date): boolean {
  return arrivedAt <= new Date(dropoff.windowEnd);
}

/** Rounds down, so that 100 means no late job. Returns null for a new carrier. */
export function calculateOnTimePercent({ deliveredCount, onTimeCount }: CarrierRecord): number | null {
  return deliveredCount < MIN_RATED_JOB_COUNT ? null : Math.floor((100 * onTimeCount) / deliveredCount);
}

/** Orders the more punctual carrier first, then the one with more jobs. New carriers tie, in last position. */
export function comparePunctuality(left: CarrierRecord, right: CarrierRecord): number {
  const [leftPercent, rightPercent] = [calculateOnTimePercent(left), calculateOnTimePercent(right)];
  if (leftPercent === null && rightPercent === null) return 0;
  return (rightPercent ?? -1) - (leftPercent ?? -1) || right.deliveredCount - left.deliveredCount;
}

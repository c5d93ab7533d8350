import { millisecondsInMinute } from 'date-fns/constants';

import type { LocationSharing, Position } from './tracking.schemas';

const MAX_LIVE_AGE_MS = 5 * millisecondsInMinute;

export type SignalState = 'live' | 'stale' | 'noPosition' | 'notShared';

/** Never negative, also when the viewer's clock is behind the server's. */
function calculatePositionAgeMs(position: Position, now: Date): number {
  return Math.max(0, now.getTime() - Date.parse(position.at));
}

export function isPositionLive(position: Position, now: Date): boolean {
  return calculatePositionAgeMs(position, now) <= MAX_LIVE_AGE_MS;
}

export function getSignalState(
  { locationSharing }: { locationSharing: LocationSharing },
  position: Position | null,
  now: Date,
): SignalState {
  if (locationSharing === 'off') return 'notShared';
  if (position === null) return 'noPosition';
  return isPositionLive(position, now) ? 'live' : 'stale';
}

/** A pushed position and a fetched one can arrive in either order. */
export function getNewerPosition(fetched: Position | null, pushed: Position | undefined): Position | null {
  if (pushed === undefined) return fetched;
  return fetched !== null && Date.parse(fetched.at) > Date.parse(pushed.at) ? fetched : pushed;
}

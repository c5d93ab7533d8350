import { addMilliseconds, min } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

const MAX_NETWORK_DELAY_MS = 2 * millisecondsInMinute;

/** Returns what to add to a phone's timestamps. A difference that network delay can explain is ignored. */
export function calculateClockOffsetMs(sentAt: string, receivedAt: Date): number {
  const offsetMs = receivedAt.getTime() - Date.parse(sentAt);
  return Math.abs(offsetMs) < MAX_NETWORK_DELAY_MS ? 0 : offsetMs;
}

/** Returns a phone's `at` on the server's clock, and never later than `receivedAt`. */
export function correctPhoneTime({ at, sentAt }: { at: string; sentAt: string }, receivedAt: Date): Date {
  return min([receivedAt, addMilliseconds(at, calculateClockOffsetMs(sentAt, receivedAt))]);
}

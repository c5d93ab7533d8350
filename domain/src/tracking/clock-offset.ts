import { millisecondsInMinute } from 'date-fns/constants';

const MAX_NETWORK_DELAY_MS = 2 * millisecondsInMinute;

/** Returns what to add to a phone's timestamps. A difference that network delay can explain is ignored. */
export function calculateClockOffsetMs(sentAt: string, receivedAt: Date): number {
  const offsetMs = receivedAt.getTime() - Date.parse(sentAt);
  return Math.abs(offsetMs) < MAX_NETWORK_DELAY_MS ? 0 : offsetMs;
}

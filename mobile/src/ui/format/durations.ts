import type { Instant } from './wall-clock';

const MINUTE_MS = 60_000;

/** Returns "45 min", "2 h 10 min" or "3 d 4 h". A negative `durationMs` counts as zero. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.round(durationMs / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) {
    return `${minuteCount} min`;
  }
  if (hourCount < 48) {
    return minuteCount % 60 === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount % 60} min`;
  }
  const dayCount = Math.floor(hourCount / 24);
  return hourCount % 24 === 0 ? `${dayCount} d` : `${dayCount} d ${hourCount % 24} h`;
}

/** Returns "12 s", "6 min", "3 h" or "2 d", rounded down. An `instant` after `now` gives "0 s". */
export function formatAge(instant: Instant, now: Date): string {
  const secondCount = Math.max(0, Math.floor((now.getTime() - new Date(instant).getTime()) / 1000));
  if (secondCount < 60) {
    return `${secondCount} s`;
  }
  if (secondCount < 3600) {
    return `${Math.floor(secondCount / 60)} min`;
  }
  const hourCount = Math.floor(secondCount / 3600);
  return hourCount < 48 ? `${hourCount} h` : `${Math.floor(hourCount / 24)} d`;
}

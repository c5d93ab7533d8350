import { millisecondsInMinute } from 'date-fns/constants';

import { attachUnit } from './attach-unit';
import type { Instant } from './wall-clock';

const JUST_NOW_MS = 10_000;

/** Returns "45 min", "2 h 10 min" or "3 d 4 h", with no-break spaces. A negative `durationMs` counts as zero. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.round(durationMs / millisecondsInMinute));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) {
    return attachUnit(minuteCount, 'min');
  }
  if (hourCount < 48) {
    const hours = attachUnit(hourCount, 'h');
    return minuteCount % 60 === 0 ? hours : `${hours}\u00a0${attachUnit(minuteCount % 60, 'min')}`;
  }
  const days = attachUnit(Math.floor(hourCount / 24), 'd');
  return hourCount % 24 === 0 ? days : `${days}\u00a0${attachUnit(hourCount % 24, 'h')}`;
}

/** Returns "12 s", "6 min", "3 h" or "2 d", rounded down. An `instant` after `now` gives "0 s". */
export function formatAge(instant: Instant, now: Date): string {
  const secondCount = Math.max(0, Math.floor((now.getTime() - new Date(instant).getTime()) / 1000));
  if (secondCount < 60) {
    return attachUnit(secondCount, 's');
  }
  if (secondCount < 3600) {
    return attachUnit(Math.floor(secondCount / 60), 'min');
  }
  const hourCount = Math.floor(secondCount / 3600);
  return hourCount < 48 ? attachUnit(hourCount, 'h') : attachUnit(Math.floor(hourCount / 24), 'd');
}

export function isJustNow(instant: Instant, now: Date): boolean {
  return now.getTime() - new Date(instant).getTime() < JUST_NOW_MS;
}

/** Returns "just now" or "6 min ago". */
export function formatTimeAgo(instant: Instant, now: Date): string {
  return isJustNow(instant, now) ? 'just now' : `${formatAge(instant, now)} ago`;
}

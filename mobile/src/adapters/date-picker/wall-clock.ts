/** The pickers run in UTC, where every time exists; the phone's own zone skips an hour each spring. */
export const PICKER_TIME_ZONE = 'UTC';

/** Takes YYYY-MM-DD or YYYY-MM-DDTHH:mm. */
export function parseWallClock(value: string): Date {
  return new Date(value.includes('T') ? `${value}:00Z` : value);
}

/** Returns YYYY-MM-DDTHH:mm. */
export function formatWallClock(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

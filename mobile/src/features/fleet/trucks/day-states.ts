import type { DayState, ScheduleDay } from '@fleetbook/domain/fleet/schedule.schemas';

import type { Tone } from '../../../ui/theme';

export const DAY_STATE_LABELS: Record<DayState, { label: string; tone: Tone }> = {
  booked: { label: 'Booked', tone: 'accent' },
  offered: { label: 'Offered', tone: 'success' },
  free: { label: 'Free', tone: 'neutral' },
};

interface DayRange {
  from: string;
  to: string;
  state: DayState;
}

/** Merges consecutive days of the same state. */
export function groupDayRanges(days: ScheduleDay[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const { date, state } of days) {
    const lastRange = ranges.at(-1);
    if (lastRange?.state === state) lastRange.to = date;
    else ranges.push({ from: date, to: date, state });
  }
  return ranges;
}

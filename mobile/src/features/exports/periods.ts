import { addCalendarDays } from '../../ui/format/wall-clock';

export interface Period {
  label: string;
  from: string;
  to: string;
}

const MAX_MONTH_DAY_COUNT = 31;

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

function getMonth(date: string): Omit<Period, 'label'> {
  const from = getMonthStart(date);
  const nextMonthStart = getMonthStart(addCalendarDays(from, MAX_MONTH_DAY_COUNT));
  return { from, to: addCalendarDays(nextMonthStart, -1) };
}

/** The first is the default. */
export function listPeriods(today: string): [Period, ...Period[]] {
  const year = Number(today.slice(0, 4));
  return [
    { label: 'This month', ...getMonth(today) },
    { label: 'Last month', ...getMonth(addCalendarDays(getMonthStart(today), -1)) },
    { label: String(year), from: `${year}-01-01`, to: `${year}-12-31` },
    { label: String(year - 1), from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  ];
}

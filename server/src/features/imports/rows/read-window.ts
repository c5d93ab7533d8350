import { TZDate } from '@date-fns/tz';
import type { StopKind } from '@fleetbook/domain/deliveries/stops.schemas';
import { readDate, splitDateTime } from '@fleetbook/domain/imports/cell-dates';
import type { Column } from '@fleetbook/domain/imports/columns';

import { formatDate } from '../../../formats/times';
import { addProblem, chooseReading, getText, type RowReader } from './row-reader';

const DATE_ORDER = {
  id: 'dateOrder',
  invalidMessage: 'Write a date as 2027-01-25 and a time as 08:00',
  formatValue: formatDate,
  getTitle: (text: string) => `Which date is ${text}?`,
  nameByReading: { dayFirst: 'day first', monthFirst: 'month first' },
} as const;

interface WallClock {
  date?: string;
  time?: string;
  offset?: string;
}

interface Window {
  windowStart?: string;
  windowEnd?: string;
}

/** From and Until hold a time, a date or both. Without any time, the window is the whole day. */
export function readWindow(reader: RowReader, kind: StopKind, timeZone: string): Window {
  const columns = [`${kind}.date`, `${kind}.from`, `${kind}.until`] as const;
  const [dateColumn, fromColumn, untilColumn] = columns;
  const [day, from, until] = columns.map((column) => readWallClock(reader, column));
  if (columns.some((column) => reader.problemByColumn.has(column))) return {};

  const start = { ...day, ...from };
  if (start.date === undefined) {
    const hasDateColumn = reader.layout.columns.some(({ column }) => column === dateColumn);
    addProblem(reader, hasDateColumn ? dateColumn : fromColumn, 'Enter the date');
    return {};
  }
  if (start.time !== undefined && until === undefined) {
    addProblem(reader, untilColumn, 'Enter the time at which the window ends');
    return {};
  }
  return {
    windowStart: convertToTimestamp(reader, fromColumn, { time: '00:00', ...start }, timeZone),
    windowEnd: convertToTimestamp(reader, untilColumn, { ...start, time: '23:59', ...until }, timeZone),
  };
}

function readWallClock(reader: RowReader, column: Column): WallClock | undefined {
  const text = getText(reader, column);
  if (text === undefined) return undefined;

  const { dateText, time, offset } = splitDateTime(text);
  const date = dateText && chooseReading(reader, column, Object.entries(readDate(dateText)), DATE_ORDER);
  return { ...(date && { date }), ...(time && { time }), ...(offset && { offset }) };
}

function convertToTimestamp(
  reader: RowReader,
  column: Column,
  { date, time, offset }: WallClock,
  timeZone: string,
): string | undefined {
  if (offset !== undefined) return `${date}T${time}:00${offset}`;

  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = `${date}-${time}`.split(/\D/).map(Number);
  const instant = new TZDate(year, month - 1, day, hour, minute, timeZone);
  if (instant.getHours() !== hour) {
    return addProblem(reader, column, 'The clocks go forward at this time. Choose another');
  }
  return new Date(instant).toISOString();
}

import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

/** The YYYY-MM-DD date of a text under each order of day and month with which it is a valid date. */
export interface DateReadings {
  dayFirst?: string;
  monthFirst?: string;
}

interface DateTimeParts {
  /** Empty when the cell holds only a time. */
  dateText: string;
  /** HH:mm */
  time?: string;
  /** Z or ±HH:mm */
  offset?: string;
}

/** Places a two-digit year between 2000 and 2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);

const MINUTES_PER_DAY = 1440;

const TIME_PATTERN =
  /(?:^|[\sT])(\d{1,2}(?:[:.h]\d\d(?::\d\d(?:\.\d+)?)?(?:\s?[ap]\.?m\.?)?|\s?[ap]\.?m\.?))\s?(Z|UTC|[+-]\d\d:\d\d)?$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha'];
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'yyyyMMdd', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];

function parseFirstMatch(text: string, formats: string[], outputFormat: string): string | undefined {
  for (const inputFormat of formats) {
    const date = parse(text, inputFormat, REFERENCE_DATE);
    // `yyyy` also matches a day or a two-digit year.
    if (isValid(date) && date.getFullYear() >= 1000) return format(date, outputFormat);
  }
  return undefined;
}

/** A date cell that has lost its format shows days since the end of 1899, with the time as their fraction. */
function convertSerialDate(text: string): string {
  if (!/^\d{5}([.,]\d+)?$/.test(text)) return text;
  const minuteCount = Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
  const timestamp = new Date(Date.UTC(1899, 11, 30, 0, minuteCount)).toISOString();
  return timestamp.slice(0, minuteCount % MINUTES_PER_DAY === 0 ? 10 : 16);
}

/** Separates a trailing time, such as 08:00, 8.30 or 2 pm, from the date before it. */
export function splitDateTime(cellText: string): DateTimeParts {
  const text = convertSerialDate(cellText.normalize('NFKC'));
  const match = TIME_PATTERN.exec(text);
  // 0.25 is also how a spreadsheet stores 06:00.
  if (match?.[1] === undefined || text.startsWith('0.')) return { dateText: text };

  const timeText = match[1]
    .replace(/^(\d+)[.h](?=\d)/i, '$1:')
    .replace(/\.\d+|[\s.]/g, '')
    .replace(/^24:00/, '23:59');
  const time = parseFirstMatch(timeText, TIME_FORMATS, 'HH:mm');
  if (time === undefined) return { dateText: text };
  return { dateText: text.slice(0, match.index), time, offset: match[2]?.replace(/utc|z/i, 'Z') };
}

/** 25/04/2027 has one reading, 2027-04-03 two equal ones and 03/04/2027 two different ones. */
export function readDate(dateText: string): DateReadings {
  const words = dateText
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(of|at)\b|(?<=\bsep)t\b/gi, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const date = parseFirstMatch(words, UNAMBIGUOUS_FORMATS, 'yyyy-MM-dd');
  const dayFirst = date ?? parseFirstMatch(words, ['d M yy', 'd M yyyy'], 'yyyy-MM-dd');
  const monthFirst = date ?? parseFirstMatch(words, ['M d yy', 'M d yyyy'], 'yyyy-MM-dd');
  return { ...(dayFirst && { dayFirst }), ...(monthFirst && { monthFirst }) };
}

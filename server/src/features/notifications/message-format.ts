import { TZDate } from '@date-fns/tz';
import { type Currency, getFractionDigitCount } from '@fleetbook/domain/common/money';
import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

const DAY_AND_TIME_PATTERN = 'EEE d MMM, HH:mm';

export function formatMoney(amount: string, currency: Currency): string {
  const minimumFractionDigits = getFractionDigitCount(currency);
  return Number(amount).toLocaleString('en-GB', { style: 'currency', currency, minimumFractionDigits });
}

/** Formats the window in the stop's own time zone. */
export function formatWindow({ windowStart, windowEnd, timeZone }: Stop): string {
  const [start, end] = [new TZDate(windowStart, timeZone), new TZDate(windowEnd, timeZone)];
  return `${format(start, DAY_AND_TIME_PATTERN)}–${format(end, isSameDay(start, end) ? 'HH:mm' : DAY_AND_TIME_PATTERN)}`;
}

export function formatDayTime(at: string, timeZone: string): string {
  return format(new TZDate(at, timeZone), DAY_AND_TIME_PATTERN);
}

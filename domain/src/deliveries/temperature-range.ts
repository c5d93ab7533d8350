import { z } from 'zod';

const MIN_TEMPERATURE_C = -30;
const MAX_TEMPERATURE_C = 30;

const LIMITS_MESSAGE = `Choose a whole number from ${MIN_TEMPERATURE_C} to ${MAX_TEMPERATURE_C} °C`;

export const temperatureSchema = z
  .int(LIMITS_MESSAGE)
  .min(MIN_TEMPERATURE_C, LIMITS_MESSAGE)
  .max(MAX_TEMPERATURE_C, LIMITS_MESSAGE);

interface TemperatureRange {
  minTemperatureC?: number | null;
  maxTemperatureC?: number | null;
}

/** A range has both ends, in order, or neither. */
export function checkTemperatureRange(range: TemperatureRange, context: z.RefinementCtx): void {
  const [min, max] = [range.minTemperatureC ?? null, range.maxTemperatureC ?? null];
  const addIssue = (field: keyof TemperatureRange, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (min === null && max === null) return;
  if (min === null) addIssue('minTemperatureC', 'Choose the lowest temperature');
  else if (max === null) addIssue('maxTemperatureC', 'Choose the highest temperature');
  else if (max < min) addIssue('maxTemperatureC', `Choose ${min} °C or higher`);
}

/** −25 to −18 °C, or +2 to +8 °C. Returns undefined without a range. */
export function formatTemperatureRange({
  minTemperatureC,
  maxTemperatureC,
}: TemperatureRange): string | undefined {
  if (typeof minTemperatureC !== 'number' || typeof maxTemperatureC !== 'number') return undefined;
  const ends = new Set([minTemperatureC, maxTemperatureC].map(formatSignedNumber));
  return `${[...ends].join(' to ')}\u00a0°C`;
}

function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return value < 0 ? `−${-value}` : `+${value}`;
}

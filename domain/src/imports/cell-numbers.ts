/** The value of a text under each decimal separator with which it is a valid number. */
export interface NumberReadings {
  point?: number;
  comma?: number;
}

const POINT_PATTERN = /^[+-]?(\d+|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+)?$/;
const COMMA_PATTERN = /^[+-]?(\d+|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?$/;

/** "1.234,5" has one reading, "8 000" two equal ones and "1.234" two different ones. */
export function readNumber(text: string): NumberReadings {
  const digits = text.normalize('NFKC').replace('−', '-');
  return {
    ...(POINT_PATTERN.test(digits) && { point: Number(digits.replace(/[, '’]/g, '')) }),
    ...(COMMA_PATTERN.test(digits) && { comma: Number(digits.replace(/[. '’]/g, '').replace(',', '.')) }),
  };
}

const KG_PER_TONNE = 1000;

/** Returns kilograms. The unit, kg or t, is optional. */
export function readWeight(text: string): NumberReadings {
  const [, digits = text, tonneUnit] = /^(.*\d)\s*(?:kgs?|(t|tonnes?))\.?$/i.exec(text) ?? [];
  const factor = tonneUnit === undefined ? 1 : KG_PER_TONNE;
  return Object.fromEntries(
    // Rounding to grams removes binary fractions, as in 8.05 × 1000.
    Object.entries(readNumber(digits)).map(([key, value]) => [key, Number((value * factor).toFixed(3))]),
  );
}

/** The unit, °C, is optional. */
export function readTemperature(text: string): NumberReadings {
  return readNumber(text.replace(/\s?°?\s?C$|°$/i, ''));
}

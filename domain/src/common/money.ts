import Big from 'big.js';
import { z } from 'zod';

// prettier-ignore
export const CURRENCIES = [
  'EUR', 'PLN', 'CZK', 'HUF', 'RON', 'GBP', 'CHF', 'DKK', 'SEK', 'NOK', 'ISK', 'RSD', 'UAH', 'TRY',
  'USD', 'CAD', 'MXN', 'BRL', 'AUD', 'NZD', 'JPY', 'SGD', 'INR', 'AED', 'ZAR',
] as const;

export const currencySchema = z.enum(CURRENCIES, 'Choose a currency');
export type Currency = z.infer<typeof currencySchema>;

const CURRENCIES_WITHOUT_MINOR_UNIT: readonly Currency[] = ['ISK', 'JPY'];

export const amountSchema = z
  .string('Enter an amount')
  .min(1, 'Enter an amount')
  .regex(/^\d{1,12}(\.\d{1,2})?$/, 'Enter an amount with at most 2 decimals');

export function getFractionDigitCount(currency: Currency): number {
  return CURRENCIES_WITHOUT_MINOR_UNIT.includes(currency) ? 0 : 2;
}

/** Rounds half-up to the minor unit of `currency` and returns a decimal string. */
export function roundMoney(amount: Big.BigSource, currency: Currency): string {
  return new Big(amount).toFixed(getFractionDigitCount(currency), Big.roundHalfUp);
}

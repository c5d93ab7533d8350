import { type Currency, getFractionDigitCount } from '@fleetbook/domain/common/money';

// The document is in English whoever downloads it, so both parties hold the same text.
const LOCALE = 'en-GB';
const COUNTRY_NAMES = new Intl.DisplayNames(LOCALE, { type: 'region' });

/** Turns line breaks, and the characters that XML cannot hold, into spaces. */
export function normalizeText(text: string): string {
  return text.normalize().replace(/[\s\p{Control}\p{Noncharacter_Code_Point}]+/gu, ' ');
}

/** A unit price can have decimals in a currency that has no minor unit. */
export function formatMoney(amount: string, currency: Currency): string {
  return Number(amount).toLocaleString(LOCALE, {
    style: 'currency',
    currency,
    minimumFractionDigits: getFractionDigitCount(currency),
    maximumFractionDigits: 2,
  });
}

export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE, { maximumFractionDigits: 3 });
}

export function formatDate(date: string): string {
  return new Date(date).toLocaleDateString(LOCALE, { dateStyle: 'long', timeZone: 'UTC' });
}

export function formatDateTime(timestamp: string, timeZone: string): string {
  return new Date(timestamp).toLocaleString(LOCALE, { dateStyle: 'long', timeStyle: 'short', timeZone });
}

export function formatCountry(countryCode: string): string {
  return COUNTRY_NAMES.of(countryCode) ?? countryCode;
}

import { type Currency, getFractionDigitCount } from '@fleetbook/domain/common/money';

import { LOCALE } from './locale';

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

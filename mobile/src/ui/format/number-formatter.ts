import { attachUnit } from './attach-unit';
import { getNumberFormat } from './intl-cache';

/** Intl's own default differs between engines: some drop the minor unit of HUF and RSD. */
const ZERO_DECIMAL_CURRENCIES = ['ISK', 'JPY'];

export interface NumberFormatter {
  /** 8,000 */
  formatNumber: (value: number | string, maximumFractionDigits?: number) => string;
  /** €1,085.86 */
  formatMoney: (amount: string, currency: string) => string;
  /** €1.35/km */
  formatRate: (ratePerKm: string, currency: string) => string;
  /** 23% for "0.23" */
  formatPercent: (fraction: number | string) => string;
  /** 8,000 kg */
  formatWeight: (weightKg: number) => string;
  /** 620.6 km, or 621 km with `fractionDigits` 0 */
  formatDistance: (distanceKm: number, fractionDigits?: 0 | 1) => string;
  /** 1 pallet, 18 pallets */
  formatCount: (count: number, singular: string, plural?: string) => string;
}

export function createNumberFormatter(locale: string): NumberFormatter {
  function formatValue(value: number | string, options: Intl.NumberFormatOptions): string {
    return getNumberFormat(locale, options).format(Number(value));
  }

  function formatCurrency(amount: string, currency: string, maximumFractionDigits?: number): string {
    const minimumFractionDigits = ZERO_DECIMAL_CURRENCIES.includes(currency) ? 0 : 2;
    return formatValue(amount, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits: maximumFractionDigits ?? minimumFractionDigits,
    });
  }

  return {
    formatNumber: (value, maximumFractionDigits = 3) => formatValue(value, { maximumFractionDigits }),
    formatMoney: (amount, currency) => formatCurrency(amount, currency),
    formatRate: (ratePerKm, currency) => `${formatCurrency(ratePerKm, currency, 4)}/km`,
    formatPercent: (fraction) => formatValue(fraction, { style: 'percent', maximumFractionDigits: 2 }),
    formatWeight: (weightKg) => attachUnit(formatValue(weightKg, { maximumFractionDigits: 1 }), 'kg'),
    formatDistance: (distanceKm, fractionDigits = 1) =>
      attachUnit(
        formatValue(distanceKm, {
          minimumFractionDigits: fractionDigits,
          maximumFractionDigits: fractionDigits,
        }),
        'km',
      ),
    formatCount: (count, singular, plural = `${singular}s`) =>
      attachUnit(formatValue(count, {}), count === 1 ? singular : plural),
  };
}

import { LOCALE } from './locale';

const COUNTRY_NAMES = new Intl.DisplayNames(LOCALE, { type: 'region' });

export function formatCountry(countryCode: string): string {
  return COUNTRY_NAMES.of(countryCode) ?? countryCode;
}

import { getCalendars, getLocales } from 'expo-localization';

import type { Localization } from '../ports/localization';

export function getExpoLocalization(): Localization {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return { locale: languageTag, country: regionCode, timeZone: timeZone ?? 'UTC', currency: currencyCode };
}

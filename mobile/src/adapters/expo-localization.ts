import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Localization } from '../ports/localization';

export function getExpoLocalization(): Localization {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const localization = {
    locale: languageTag,
    country: regionCode,
    timeZone: getTimeZone(),
    currency: currencyCode,
  };
  // Location tracking keeps the process alive for days, during which a truck crosses time zones.
  AppState.addEventListener('change', () => {
    localization.timeZone = getTimeZone();
  });
  return localization;
}

function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

import { getExpoLocalization } from '@fleetbook/mobile/src/adapters/expo-localization';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'PL', currencyCode: 'PLN' }],
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Warsaw' }]),
}));

test('follows a change of time zone on the return to the app', () => {
  const localization = getExpoLocalization();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Lisbon' }]);

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(localization.timeZone).toBe('Europe/Lisbon');
});

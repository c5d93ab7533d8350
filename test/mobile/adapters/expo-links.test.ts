import { expoLinks } from '@fleetbook/mobile/src/adapters/expo-links';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { lat: 52.5, lng: 13.4 }, 'https://maps.apple.com/?daddr=52.5,13.4&dirflg=d'],
  [
    'ios',
    { address: 'A&B 1, Łódź' },
    'https://maps.apple.com/?daddr=A%26B%201%2C%20%C5%81%C3%B3d%C5%BA&dirflg=d',
  ],
  ['android', { lat: 52.5, lng: 13.4 }, 'geo:52.5,13.4?q=52.5,13.4'],
  ['android', { address: 'Dock #4, Brno' }, 'geo:0,0?q=Dock%20%234%2C%20Brno'],
])('opens the map app on %s with a route to %j', async (platform, destination, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await expoLinks.openRoute(destination);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['+48 601-234-567', 'tel:+48601234567'],
  ['+49 (0) 30 / 1234', 'tel:+49301234'],
  ['(030) 1234', 'tel:0301234'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await expoLinks.callPhone(phoneNumber);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('resolves with false when no app handles the link', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  expect(await expoLinks.callPhone('601234567')).toBe(false);
});

import { createExpoPush } from '@fleetbook/mobile/src/adapters/expo-push';
import * as Notifications from 'expo-notifications';

jest.mock('expo-notifications', () => {
  let lastResponse = null;
  return {
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    addPushTokenListener: jest.fn(),
    clearLastNotificationResponse: () => (lastResponse = null),
    getExpoPushTokenAsync: jest.fn(),
    getLastNotificationResponse: () => lastResponse,
    getPermissionsAsync: jest.fn(),
    setLastNotificationResponse: (response) => (lastResponse = response),
    setNotificationHandler: jest.fn(),
  };
});

const RESPONSE = { notification: { request: { identifier: 'n1', content: { data: { type: 'status' } } } } };

test('passes the tap that launched the app once, although it also arrives as an event', () => {
  Notifications.setLastNotificationResponse(RESPONSE);
  const listener = jest.fn();
  createExpoPush().subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener.mock.calls).toEqual([[{ type: 'status' }]]);
});

test('does not repeat a handled tap for a later subscriber', () => {
  Notifications.setLastNotificationResponse(RESPONSE);
  const push = createExpoPush();
  push.subscribeToTaps(jest.fn())();
  const listener = jest.fn();

  push.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the permission as undetermined before the first prompt on Android 13', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await createExpoPush().getPermission()).toBe('undetermined');
});

test('exchanges a changed device token for an Expo token', async () => {
  Notifications.getExpoPushTokenAsync.mockImplementation(async ({ devicePushToken }) => ({
    data: `ExponentPushToken[${devicePushToken.data}]`,
  }));
  const changedToken = new Promise((resolve) => createExpoPush().subscribeToTokenChanges(resolve));

  Notifications.addPushTokenListener.mock.lastCall[0]({ type: 'android', data: 'fcm-2' });

  expect(await changedToken).toBe('ExponentPushToken[fcm-2]');
});

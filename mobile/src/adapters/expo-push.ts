import * as Notifications from 'expo-notifications';

import type { Push } from '../ports/push';
import type { Unsubscribe } from '../ports/subscription';

export function createExpoPush(): Push {
  // Without a handler, a notification that arrives in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async createChannels(channels) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Promise.all(
        channels.map(({ id, name }) => Notifications.setNotificationChannelAsync(id, { name, importance })),
      );
    },
    async getPermission() {
      // Android 13 reports the status "denied" before its first prompt, so `status` cannot be used.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    getToken: async () => (await Notifications.getExpoPushTokenAsync()).data,
    subscribeToTokenChanges,
    subscribeToTaps,
    dismissNotifications: Notifications.dismissAllNotificationsAsync,
  };
}

function subscribeToTokenChanges(listener: (token: string) => void): Unsubscribe {
  const subscription = Notifications.addPushTokenListener((devicePushToken) => {
    // Without `devicePushToken` this call requests a device token, which fires this listener again.
    Notifications.getExpoPushTokenAsync({ devicePushToken }).then(({ data }) => listener(data), console.warn);
  });
  return () => subscription.remove();
}

function subscribeToTaps(listener: (data: unknown) => void): Unsubscribe {
  let handledIdentifier: string | undefined;

  function handleResponse({ notification: { request } }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The tap that launches the app can arrive both as the last response and as an event.
    if (request.identifier === handledIdentifier) return;
    handledIdentifier = request.identifier;
    listener(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse !== null) handleResponse(lastResponse);
  return () => subscription.remove();
}

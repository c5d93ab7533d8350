import type { PermissionStatus } from '@fleetbook/mobile/src/ports/permission';
import type { Push, PushChannel } from '@fleetbook/mobile/src/ports/push';

import { createListeners } from './listeners';

export interface FakePush extends Push {
  channels: readonly PushChannel[];
  permission: PermissionStatus;
  /** What the user answers when an undetermined permission is requested. */
  promptAnswer: PermissionStatus;
  token: string;
  /** The notifications in the notification centre. */
  displayedTitles: string[];
  /** Called before the app is rendered, this is a cold start from a notification. */
  tapNotification: (data: unknown) => void;
}

export function createFakePush(initialToken = `ExponentPushToken[${crypto.randomUUID()}]`): FakePush {
  const tokenListeners = createListeners<string>();
  const tapListeners = createListeners<unknown>();
  const undeliveredTaps: unknown[] = [];

  const push: FakePush = {
    channels: [],
    permission: 'undetermined',
    promptAnswer: 'granted',
    token: initialToken,
    displayedTitles: [],
    async createChannels(channels) {
      push.channels = channels;
    },
    getPermission: async () => push.permission,
    async requestPermission() {
      if (push.permission === 'undetermined') push.permission = push.promptAnswer;
      return push.permission;
    },
    async getToken() {
      // Both platforms report the device token as an event whenever it is requested.
      setTimeout(() => tokenListeners.emit(push.token));
      return push.token;
    },
    async dismissNotifications() {
      push.displayedTitles = [];
    },
    subscribeToTokenChanges: tokenListeners.subscribe,
    subscribeToTaps(listener) {
      undeliveredTaps.splice(0).forEach((data) => listener(data));
      return tapListeners.subscribe(listener);
    },
    tapNotification(data) {
      if (tapListeners.isEmpty()) undeliveredTaps.push(data);
      else tapListeners.emit(data);
    },
  };
  return push;
}

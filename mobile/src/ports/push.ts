import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

export interface PushChannel {
  /** Matches the `channelId` of the server's messages. */
  id: string;
  /** Shown in Android's notification settings. */
  name: string;
}

export interface Push {
  /** Creates Android's channels; no effect on iOS. Android 13 shows no permission prompt before this. */
  createChannels: (channels: readonly PushChannel[]) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves with the Expo push token. Rejects when offline or when the build has no push credentials. */
  getToken: () => Promise<string>;
  /** `getToken` also triggers the listener, so the listener must not call it. */
  subscribeToTokenChanges: (listener: (token: string) => void) => Unsubscribe;
  /**
   * Passes the unvalidated `data` of each tapped notification, once. A tap that came while nothing was
   * subscribed, such as the one that launched the app, is passed on subscription.
   */
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
  /** Removes the app's notifications from the notification centre. */
  dismissNotifications: () => Promise<void>;
}

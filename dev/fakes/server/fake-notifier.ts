import type { Notifier, PushMessage } from '@fleetbook/server/ports/notifier';

export interface FakeNotifier extends Notifier {
  pushes: PushMessage[];
}

export function createFakeNotifier(onPush?: (message: PushMessage) => void): FakeNotifier {
  const pushes: PushMessage[] = [];
  return {
    pushes,
    sendPushes: async (messages) => {
      for (const message of messages) {
        pushes.push(message);
        onPush?.(message);
      }
      return messages.map(() => ({ status: 'ok' }));
    },
    getReceipts: async () => ({}),
  };
}

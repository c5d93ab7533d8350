import type { ApiClient } from '@fleetbook/mobile/src/sync/api-client';
import { z } from 'zod';

import type { FakePush } from '../fakes/mobile/fake-push';
import { showBanner } from './banners';
import { repeatTask } from './repeat-task';

const POLL_INTERVAL_MS = 1500;

const pushPageSchema = z.object({
  items: z.array(z.object({ title: z.string(), body: z.string(), data: z.unknown() })),
  nextIndex: z.number(),
});

/** Shows the messages that the dev server's fake notifier recorded for this tab's push token. */
export function startPushPolling(client: ApiClient, push: FakePush): void {
  repeatTask(POLL_INTERVAL_MS, async () => {
    if (push.permission !== 'granted') return;

    const { items, nextIndex } = await client.send({
      method: 'GET',
      path: '/dev/pushes',
      query: { token: push.token, after: sessionStorage.getItem('nextPushIndex') ?? 0 },
      responseSchema: pushPageSchema,
    });
    sessionStorage.setItem('nextPushIndex', String(nextIndex));
    for (const { title, body, data } of items) {
      showBanner({ title, body, onPress: () => push.tapNotification(data) });
    }
  });
}

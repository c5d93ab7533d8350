import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError } from '@fleetbook/domain/common/errors';
import { ConnectionError } from '@fleetbook/mobile/src/sync/api-client';

const RETRY_DELAY_MS = 250;
const RETRY_TIMEOUT_MS = 90_000;

/** Repeats a request that got no answer or a 5xx, as the app does. A refusal is thrown. */
export async function retryUntilAnswered(sendRequest) {
  const deadline = Date.now() + RETRY_TIMEOUT_MS;
  for (;;) {
    try {
      return await sendRequest();
    } catch (error) {
      const isTransient =
        error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);
      if (!isTransient || Date.now() > deadline) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

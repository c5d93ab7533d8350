import { ApiError } from '@fleetbook/domain/common/errors';
import { ConnectionError } from '@fleetbook/mobile/src/sync/api-client';

/** Runs `task` until the page closes, `intervalMs` apart. A failed request waits for the next run. */
export function repeatTask(intervalMs: number, task: () => Promise<void>): void {
  async function runTask(): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (!(error instanceof ConnectionError || error instanceof ApiError)) console.error(error);
    }
    repeatTask(intervalMs, task);
  }

  setTimeout(runTask, intervalMs);
}

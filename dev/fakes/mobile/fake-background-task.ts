import type { BackgroundTask } from '@fleetbook/mobile/src/ports/background-task';

export interface FakeBackgroundTask extends BackgroundTask {
  isScheduled: boolean;
  /** Runs the handler as the system would: only while the task is scheduled. */
  runTask: () => Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let handler: (() => Promise<void>) | undefined;

  const task: FakeBackgroundTask = {
    isScheduled: false,
    registerHandler(newHandler) {
      handler = newHandler;
    },
    async schedule() {
      task.isScheduled = true;
    },
    async cancel() {
      task.isScheduled = false;
    },
    async runTask() {
      if (task.isScheduled) await handler?.();
    },
  };
  return task;
}

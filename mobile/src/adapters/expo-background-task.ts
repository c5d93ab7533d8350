import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../ports/background-task';

const TASK_NAME = 'send-outbox';
/** The shortest interval that Android allows. iOS chooses its own, often hours. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const expoBackgroundTask: BackgroundTask = {
  registerHandler(handler) {
    defineTask(TASK_NAME, async () => {
      await handler();
      return BackgroundTaskResult.Success;
    });
  },
  schedule: () =>
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn),
  cancel: () => unregisterTaskAsync(TASK_NAME),
};

import { registerPushToken } from '@fleetbook/mobile/src/features/notifications/notifications.api';
import { expect } from 'vitest';

/** Sends what is queued, registers a push token for `user`, and returns readers of what the user gets from now on. */
export async function watchInbox(user) {
  const { context, runQueuedTasks } = user.server;
  await runQueuedTasks();
  const token = `ExponentPushToken[${user.email}]`;
  await registerPushToken(user, { token });
  const emailCount = context.mailer.emails.length;

  return {
    token,
    readPushes: async () => {
      await runQueuedTasks();
      return context.notifier.pushes.filter((push) => push.token === token);
    },
    readEmails: async () => {
      await runQueuedTasks();
      return context.mailer.emails.slice(emailCount).filter((email) => email.to === user.email);
    },
  };
}

/** Runs the tasks that wait for a retry or a delay. */
export async function runDelayedTasks(server) {
  // The worker records a task's failure after its run has resolved.
  const countLockedTasks = async () =>
    (await server.context.pool.query('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL'))
      .rowCount;
  await expect.poll(countLockedTasks).toBe(0);

  await server.context.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await server.runQueuedTasks();
}

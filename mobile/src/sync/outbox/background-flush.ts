import type { AppDependencies } from '../../ports/dependencies';
import type { Outbox } from './outbox';
import { readCredentials } from './outbox-owner';

/** Sends the outbox while no location task does, as after Delivered. The task ends once nothing is pending. */
export function registerBackgroundFlush(dependencies: AppDependencies, outbox: Outbox): void {
  const { backgroundTask, outboxStore } = dependencies;

  backgroundTask.registerHandler(async () => {
    await outbox.flush();
    const credentials = await readCredentials(dependencies);
    const groups = credentials === null ? [] : await outboxStore.readGroups(credentials.ownerId);
    if (groups.every(({ refusal }) => refusal !== null)) await backgroundTask.cancel();
  });
}

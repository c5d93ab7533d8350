import { createSync } from '@fleetbook/mobile/src/sync/sync';

import type { FakeDependencies } from '../../../dev/fakes/mobile/fake-dependencies';
import { createTestDependencies, storeSession } from './test-dependencies';

/** A cold start of the app's data layer, without screens, on the storage of `dependencies`. */
export async function restoreSync(dependencies: FakeDependencies) {
  const sync = createSync(dependencies);
  await sync.session.restore();
  return {
    sync,
    dependencies,
    queryClient: sync.queryCache.queryClient,
    getSession: sync.session.store.getState,
  };
}

export async function startSignedInSync(user: { token: string }, overrides: Partial<FakeDependencies> = {}) {
  const dependencies = createTestDependencies(overrides);
  await storeSession(dependencies, user);
  return restoreSync(dependencies);
}

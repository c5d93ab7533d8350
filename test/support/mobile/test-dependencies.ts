import { createHttpAuthService } from '@fleetbook/mobile/src/adapters/http-auth-service';
import { getProfile } from '@fleetbook/mobile/src/features/companies/companies.api';
import { TOKEN_KEY, writeProfile } from '@fleetbook/mobile/src/sync/session-storage';
import WebSocket from 'ws';

import { createFakeClock } from '../../../dev/fakes/mobile/fake-clock';
import { createFakeDependencies, type FakeDependencies } from '../../../dev/fakes/mobile/fake-dependencies';
import { server } from '../running-server';
import { createClient } from '../server/factories';

/** Fake device capabilities, connected to the real test server. */
export function createTestDependencies(overrides: Partial<FakeDependencies> = {}): FakeDependencies {
  const dependencies = createFakeDependencies({
    serverUrl: server.url,
    fetch: server.fetch,
    WebSocket,
    clock: createFakeClock(new Date()),
    ...overrides,
  });
  return { ...dependencies, authService: overrides.authService ?? createHttpAuthService(dependencies) };
}

/** Stores what a completed sign-in leaves on the phone. */
export async function storeSession(dependencies: FakeDependencies, { token }: { token: string }) {
  await dependencies.secureStorage.setItem(TOKEN_KEY, token);
  await writeProfile(dependencies.keyValueStorage, await getProfile(createClient(server, token)));
}

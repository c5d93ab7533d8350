import { runInThisContext } from 'node:vm';

import { createHttpAuthService } from '@fleetbook/mobile/src/adapters/http-auth-service';
import WebSocket from 'ws';

import { createFakeClock } from '../../../dev/fakes/mobile/fake-clock';
import { createFakeDependencies, type FakeDependencies } from '../../../dev/fakes/mobile/fake-dependencies';
import { getTestServerUrl } from '../test-server-url';

/** Node's own `fetch`: the preset replaces the global one with a stub. */
export const nodeFetch: typeof fetch = runInThisContext('fetch');

/** Fake device capabilities, connected to the real test server. */
export function createTestDependencies(overrides: Partial<FakeDependencies> = {}): FakeDependencies {
  const dependencies = createFakeDependencies({
    serverUrl: getTestServerUrl(),
    fetch: nodeFetch,
    WebSocket,
    clock: createFakeClock(new Date()),
    ...overrides,
  });
  return { ...dependencies, authService: overrides.authService ?? createHttpAuthService(dependencies) };
}

import { AppProviders } from '@fleetbook/mobile/src/app-providers';
import { getProfile } from '@fleetbook/mobile/src/features/companies/companies.api';
import { createApiClient } from '@fleetbook/mobile/src/sync/api-client';
import { TOKEN_KEY, writeProfile } from '@fleetbook/mobile/src/sync/session-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { View } from 'react-native';

import type { FakeDependencies } from '../../../dev/fakes/mobile/fake-dependencies';
import { createTestDependencies, nodeFetch } from './test-dependencies';

interface RenderOptions {
  /** Signed out without one, unless `dependencies` holds the storage of an earlier launch. */
  user?: { token: string };
  path?: string;
  dependencies?: Partial<FakeDependencies>;
}

/** Launches the app's real routes. Pass the returned `dependencies` to a second call for a cold start. */
export async function renderApp({ user, path = '/', dependencies: overrides }: RenderOptions = {}) {
  const dependencies = createTestDependencies(overrides);
  if (user) await storeSession(dependencies, user.token);

  const app = renderRouter('mobile/src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders dependencies={dependencies}>
        <View testID="routes">{children}</View>
      </AppProviders>
    ),
  });
  // renderRouter turns on fake timers, under which no request completes.
  jest.useRealTimers();
  await screen.findByTestId('routes');

  return {
    dependencies,
    unmount: app.unmount,
    getPathname: app.getPathname,
    waitForPathname: (pathname: string) => waitFor(() => expect(app.getPathname()).toBe(pathname)),
  };
}

/** Stores what a completed sign-in leaves on the phone. */
async function storeSession({ secureStorage, keyValueStorage, serverUrl }: FakeDependencies, token: string) {
  const client = createApiClient({ baseUrl: serverUrl, fetch: nodeFetch, getToken: async () => token });
  await secureStorage.setItem(TOKEN_KEY, token);
  await writeProfile(keyValueStorage, await getProfile(client));
}

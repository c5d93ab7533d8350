import { AppProviders } from '@fleetbook/mobile/src/app-providers';
import { createTripRecorder } from '@fleetbook/mobile/src/features/trips/trip-recorder';
import { render, waitFor } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Animated, FlatList, Modal, Pressable, RefreshControl, TextInput } from 'react-native';

import type { FakeDependencies } from '../../../dev/fakes/mobile/fake-dependencies';
import { createTestDependencies, storeSession } from './test-dependencies';

// The router and React Native load modules on first use. With a cold transform cache that takes longer than a
// query's timeout, so they are loaded before the tests start.
const routes = getMockContext('mobile/src/app');
routes.keys().forEach((key) => routes(key));
render(
  <Modal>
    <Animated.ScrollView refreshControl={<RefreshControl refreshing={false} />}>
      <Pressable />
      <TextInput />
    </Animated.ScrollView>
    <FlatList data={[]} renderItem={() => null} />
  </Modal>,
).unmount();

interface RenderOptions {
  /** Signed out without one, unless `dependencies` holds the storage of an earlier launch. */
  user?: { token: string };
  path?: string;
  dependencies?: Partial<FakeDependencies>;
}

/** Launches the app's real routes. Pass the returned `dependencies` to a second call for a cold start. */
export async function renderApp({ user, path = '/', dependencies: overrides }: RenderOptions = {}) {
  const dependencies = createTestDependencies(overrides);
  if (user) await storeSession(dependencies, user);
  const tripRecorder = createTripRecorder(dependencies);

  let pathname: string | undefined;
  function PathnameRecorder({ children }) {
    pathname = usePathname();
    return children;
  }

  // expo-router's renderRouter would turn on fake timers, under which no request completes.
  const { unmount } = render(
    <AppProviders dependencies={dependencies} tripRecorder={tripRecorder}>
      <ExpoRoot context={routes} location={path} wrapper={PathnameRecorder} />
    </AppProviders>,
  );
  await waitFor(() => expect(pathname).toBeDefined());

  return {
    dependencies,
    unmount,
    getPathname: () => pathname,
    waitForPathname: (expected: string) => waitFor(() => expect(pathname).toBe(expected)),
  };
}

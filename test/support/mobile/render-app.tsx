import { AppProviders } from '@fleetbook/mobile/src/app-providers';
import { createTripRecorder } from '@fleetbook/mobile/src/features/trips/trip-recorder';
import { render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { Animated, FlatList, Modal, Pressable, RefreshControl, TextInput, View } from 'react-native';

import type { FakeDependencies } from '../../../dev/fakes/mobile/fake-dependencies';
import { createTestDependencies, storeSession } from './test-dependencies';

const ROUTE_DIRECTORY = 'mobile/src/app';

// The router and React Native load modules on first use. With a cold transform cache that takes longer than a
// query's timeout, so they are loaded before the tests start.
const routes = getMockContext(ROUTE_DIRECTORY);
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

  const app = renderRouter(ROUTE_DIRECTORY, {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders dependencies={dependencies} tripRecorder={tripRecorder}>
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

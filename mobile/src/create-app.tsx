import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from './app-providers';
import { createTripRecorder } from './features/trips/trip-recorder';
import type { AppDependencies } from './ports/dependencies';

export function createApp(dependencies: AppDependencies): ComponentType {
  // The root layout hides it, once the fonts, the session and the cache are loaded.
  void preventAutoHideAsync();
  const tripRecorder = createTripRecorder(dependencies);
  const routes = require.context('./app');

  return function App(): ReactNode {
    return (
      <AppProviders dependencies={dependencies} tripRecorder={tripRecorder}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}

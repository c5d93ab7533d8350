import type { PropsWithChildren, ReactNode } from 'react';

import type { TripRecorder } from './features/trips/trip-recorder';
import { TripRecorderContext } from './features/trips/use-trip-recorder';
import { type AppDependencies, DependenciesContext } from './ports/dependencies';
import { SyncProvider } from './sync/sync-provider';
import { UiProvider } from './ui/ui-provider';

export function AppProviders({
  dependencies,
  tripRecorder,
  children,
}: PropsWithChildren<{ dependencies: AppDependencies; tripRecorder: TripRecorder }>): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <UiProvider>
        <SyncProvider>
          <TripRecorderContext value={tripRecorder}>{children}</TripRecorderContext>
        </SyncProvider>
      </UiProvider>
    </DependenciesContext>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';

import { type AppDependencies, DependenciesContext } from './ports/dependencies';
import { SyncProvider } from './sync/sync-provider';
import { UiProvider } from './ui/ui-provider';

export function AppProviders({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: AppDependencies }>): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <UiProvider>
        <SyncProvider>{children}</SyncProvider>
      </UiProvider>
    </DependenciesContext>
  );
}

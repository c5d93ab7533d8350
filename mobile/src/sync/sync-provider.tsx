import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '../ports/dependencies';
import type { ApiClient } from './api-client';
import { startConnectionRecovery } from './connection-recovery';
import { startLiveUpdates } from './live-updates';
import { getMembershipKey } from './session';
import { createSync, type Sync } from './sync';

const SyncContext = createContext<Sync | null>(null);

/** Renders nothing until the stored session and cache are restored, so the first route is already guarded. */
export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const dependencies = useDependencies();
  const [sync] = useState(() => createSync(dependencies));
  const isRestored = useStore(sync.session.store, (state) => state.status !== 'restoring');
  const membershipKey = useStore(sync.session.store, (state) => getMembershipKey(state.profile));

  useEffect(() => {
    void sync.session.restore();
    return sync.queryCache.close;
  }, [sync]);

  useEffect(() => {
    if (isRestored) return startConnectionRecovery(sync, dependencies);
  }, [sync, dependencies, isRestored]);

  useEffect(() => {
    if (membershipKey !== null) return startLiveUpdates(sync, dependencies);
  }, [sync, dependencies, membershipKey]);

  // Location tracking keeps timers running in the background, where no query should poll.
  useEffect(() => {
    focusManager.setFocused(dependencies.appLifecycle.isForeground());
    return dependencies.appLifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground));
  }, [dependencies]);

  return (
    <SyncContext value={sync}>
      <QueryClientProvider client={sync.queryCache.queryClient}>{isRestored && children}</QueryClientProvider>
    </SyncContext>
  );
}

export function useSync(): Sync {
  const sync = useContext(SyncContext);
  if (sync === null) throw new Error('useSync was called outside SyncProvider');
  return sync;
}

export function useApiClient(): ApiClient {
  return useSync().apiClient;
}

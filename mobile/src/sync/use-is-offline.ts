import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '../ports/dependencies';
import { useSync } from './sync-provider';

/** True without a network, and while the server does not answer. It recovers by itself. */
export function useIsOffline(): boolean {
  const { network } = useDependencies();
  const hasNetwork = useSyncExternalStore(network.subscribe, network.isOnline);
  const isServerReachable = useStore(useSync().isServerReachable);
  return !hasNetwork || !isServerReachable;
}

/** Returns the text for a disabled submit while offline. `action` completes "Connect to the internet to …". */
export function useOfflineReason(action: string): string | undefined {
  return useIsOffline() ? `Connect to the internet to ${action}.` : undefined;
}

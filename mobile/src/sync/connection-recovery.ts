import type { AppDependencies } from '../ports/dependencies';
import type { Unsubscribe } from '../ports/subscription';
import { ConnectionError } from './api-client';
import type { Sync } from './sync';
import { revokeSignedOutToken } from './token-revocation';

const PROBE_INTERVAL_MS = 5000;

/** Detects that the server answers again, and repeats the reads that failed meanwhile. */
export function startConnectionRecovery(sync: Sync, dependencies: AppDependencies): Unsubscribe {
  const { network, appLifecycle } = dependencies;

  function contactServer(): void {
    if (!network.isOnline() || !appLifecycle.isForeground()) return;
    void sync.refetchResources(['profile']);
    // A failed revocation is repeated by the next call.
    revokeSignedOutToken(dependencies).catch(() => undefined);
  }

  function refetchFailedQueries(): void {
    void sync.queryCache.queryClient.refetchQueries(
      { type: 'active', predicate: (query) => query.state.error instanceof ConnectionError },
      { cancelRefetch: false },
    );
  }

  const probeTimer = setInterval(() => {
    if (!sync.isServerReachable.getState()) contactServer();
  }, PROBE_INTERVAL_MS);
  const subscriptions = [
    network.subscribe(contactServer),
    appLifecycle.subscribe(contactServer),
    sync.isServerReachable.subscribe((isReachable) => {
      if (isReachable) refetchFailedQueries();
    }),
  ];
  contactServer();

  return () => {
    clearInterval(probeTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

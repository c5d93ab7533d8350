import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';
import { createStore, type StoreApi } from 'zustand';

import type { AppDependencies } from '../ports/dependencies';
import { type ApiClient, ConnectionError, createApiClient } from './api-client';
import { hasErrorCode } from './error-checks';
import { observeRequests } from './observe-requests';
import { createQueryCache, type QueryCache } from './query-cache';
import { createResourceRefetch, type RefetchResources } from './resource-refetch';
import { createSession, type Session } from './session';

/** The app's link to the server. One instance lives as long as the app. */
export interface Sync {
  apiClient: ApiClient;
  session: Session;
  queryCache: QueryCache;
  refetchResources: RefetchResources;
  /** False from a request's ConnectionError until the next answer from the API. */
  isServerReachable: StoreApi<boolean>;
  /** The newest position that the socket has delivered, by delivery id. */
  livePositions: StoreApi<Record<string, Position>>;
}

export function createSync(dependencies: AppDependencies): Sync {
  const { serverUrl, fetch, secureStorage, keyValueStorage } = dependencies;
  const isServerReachable = createStore<boolean>(() => true);

  function createClient(getToken: Session['getToken']): ApiClient {
    return observeRequests(createApiClient({ baseUrl: serverUrl, fetch, getToken }), (error) =>
      isServerReachable.setState(!(error instanceof ConnectionError)),
    );
  }

  const queryCache = createQueryCache(keyValueStorage);
  const session = createSession({ secureStorage, keyValueStorage, queryCache, createClient });
  const refetchResources = createResourceRefetch(queryCache.queryClient, session);
  const apiClient = observeRequests(createClient(session.getToken), (error) => {
    // The profile request then ends the session or the membership.
    if (hasErrorCode(error, 'unauthenticated', 'membership-required', 'forbidden')) {
      void refetchResources(['profile']);
    }
  });

  return {
    apiClient,
    session,
    queryCache,
    refetchResources,
    isServerReachable,
    livePositions: createStore(() => ({})),
  };
}

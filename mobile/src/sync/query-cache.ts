import { ApiError } from '@fleetbook/domain/common/errors';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../ports/storage';
import { isGoneError } from './error-checks';

/** Increase this when a cached response changes its shape: older caches are then discarded. */
const CACHE_VERSION = 1;
const MAX_CACHE_AGE_MS = 60 * 24 * 60 * 60 * 1000;
const MAX_PERSISTED_QUERY_COUNT = 300;

export interface QueryCache {
  queryClient: QueryClient;
  /** Restores the stored cache if it belongs to `membershipKey`, and persists every change from then on. */
  open: (membershipKey: string) => Promise<void>;
  /** Stops persisting and keeps the stored cache. */
  close: () => void;
  /** Stops persisting, and deletes the cache from memory and storage. */
  clear: () => Promise<void>;
}

export function createQueryCache(storage: KeyValueStorage): QueryCache {
  const queryClient = createQueryClient();
  let isCleared = false;
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: (key) => storage.getItem(key),
      // The persister throttles its writes, so one can still be due after `clear`.
      setItem: (key, value) => (isCleared ? undefined : storage.setItem(key, value)),
      removeItem: (key) => storage.removeItem(key),
    },
    key: 'query-cache',
    serialize: serializeCache,
  });
  let stopPersisting: (() => void) | undefined;

  async function openCache(membershipKey: string): Promise<void> {
    isCleared = false;
    const [unsubscribe, restoration] = persistQueryClient({
      queryClient,
      persister,
      buster: `${CACHE_VERSION}/${membershipKey}`,
      maxAge: MAX_CACHE_AGE_MS,
      // Mutation variables can hold card data.
      dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    });
    stopPersisting = unsubscribe;
    // The library discards an unreadable cache, and the app then starts with an empty one.
    await restoration.catch(() => undefined);
  }

  async function clearCache(): Promise<void> {
    isCleared = true;
    stopPersisting?.();
    queryClient.clear();
    await persister.removeClient();
  }

  return { queryClient, open: openCache, close: () => stopPersisting?.(), clear: clearCache };
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A request is never paused: it fails with ConnectionError, and `sync.ts` repeats it on recovery.
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount === 0 && error instanceof ApiError && error.status >= 500,
        gcTime: Infinity,
        staleTime: 30_000,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The library's default drops a query after one failed refetch. */
function shouldDehydrateQuery({ state }: Query): boolean {
  return state.data !== undefined && !isGoneError(state.error);
}

/** Keeps the most recently fetched queries, without their errors, which JSON cannot represent. */
function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

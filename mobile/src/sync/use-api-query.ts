import type { Page } from '@fleetbook/domain/common/common.schemas';
import type { Resource } from '@fleetbook/domain/events/events.schemas';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from './api-client';
import { readListedCopies } from './listed-copies';
import { useApiClient } from './sync-provider';

/** A `changed` event refetches the keys that start with its resource. Places never change. */
type ResourceQueryKey = readonly [Exclude<Resource, 'profile'> | 'places', ...unknown[]];

interface ApiQueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  /** Shows the previous key's result while the next one loads, as a search does. */
  keepsPreviousData?: boolean;
}

export function useApiQuery<Data>(
  queryKey: ResourceQueryKey,
  fetchData: (client: ApiClient) => Promise<Data>,
  { keepsPreviousData = false, ...options }: ApiQueryOptions = {},
): UseQueryResult<Data> {
  const client = useApiClient();
  return useQuery({
    ...options,
    queryKey,
    queryFn: () => fetchData(client),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** A record that starts from its copy in the cached lists, so it opens at once, and offline. */
export function useListedRecord<Item extends { id: string }>(
  resource: ResourceQueryKey[0],
  id: string,
  fetchRecord: (client: ApiClient, id: string) => Promise<Item>,
): UseQueryResult<Item> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [resource, 'detail', id],
    queryFn: () => fetchRecord(client, id),
    initialData: () => readListedCopies<Item>(queryClient, [resource, 'list'], id)[0],
    initialDataUpdatedAt: 0,
  });
}

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function usePagedQuery<Item>(
  queryKey: ResourceQueryKey,
  fetchPage: (client: ApiClient, cursor: string | undefined) => Promise<Page<Item>>,
  { keepsPreviousData = false, ...options }: ApiQueryOptions = {},
): PagedQuery<Item> {
  const client = useApiClient();
  return useInfiniteQuery<Page<Item>, Error, Item[], ResourceQueryKey, string | null>({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(client, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

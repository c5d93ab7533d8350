import type { Page } from '@fleetbook/domain/common/common.schemas';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** Returns the record `id` from every cached paged query whose key starts with `listKey`. */
export function readListedCopies<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  id: string,
): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: listKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items.filter((item) => item.id === id));
}

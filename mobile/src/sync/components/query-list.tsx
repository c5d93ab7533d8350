import type { ComponentProps, ReactNode } from 'react';

import { PagedList } from '../../ui/paged-list';
import { CardListSkeleton } from '../../ui/skeleton';
import type { PagedQuery } from '../use-api-query';
import { hasRefreshError, QueryFallback, RefreshErrorNotice } from './query-fallback';

type ListProps<Item> = Pick<
  ComponentProps<typeof PagedList<Item>>,
  'renderItem' | 'header' | 'footer' | 'estimatedItemHeight' | 'gap'
>;

interface QueryListProps<Item> extends ListProps<Item> {
  query: PagedQuery<Item>;
  subject: string;
  /** Shown when the server's list has no item. */
  empty: ReactNode;
  skeleton?: ReactNode;
}

/** A list that pages as it scrolls and refreshes on a pull, with its loading, error and offline states. */
export function QueryList<Item extends { id: string }>({
  query,
  subject,
  empty,
  skeleton = <CardListSkeleton />,
  header,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const hasData = query.data !== undefined;
  const noticeAndHeader = (
    <>
      <RefreshErrorNotice query={query} />
      {header}
    </>
  );

  return (
    <PagedList
      {...listProps}
      items={query.data ?? []}
      getKey={(item) => item.id}
      header={hasData && hasRefreshError(query) ? noticeAndHeader : header}
      empty={hasData ? empty : <QueryFallback query={query} subject={subject} skeleton={skeleton} />}
      onRefresh={query.refetch}
      hasMore={query.hasNextPage}
      isLoadingMore={query.isFetchingNextPage}
      onLoadMore={query.fetchNextPage}
    />
  );
}

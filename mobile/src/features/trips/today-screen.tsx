import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { hasRefreshError, QueryFallback, RefreshErrorNotice } from '../../sync/components/query-fallback';
import { useMember } from '../../sync/use-session';
import { EmptyState } from '../../ui/empty-state';
import { useNow } from '../../ui/format/use-now';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { TabScreen } from '../../ui/screen/tab-screen';
import { SectionTitle } from '../../ui/section';
import { CardListSkeleton } from '../../ui/skeleton';
import { AccountButton } from '../navigation/account-button';
import { getRouteAccess } from '../navigation/route-access';
import { applyOutbox } from './job';
import { type AgendaItem, buildAgenda } from './job-agenda';
import { JobCard } from './job-card';
import { LocationNotice } from './location-status';
import { RefusalNotice, useOutboxBanner } from './outbox-banner';
import { useRecentlyDeliveredDeliveries, useUnfinishedDeliveries } from './trips.queries';
import { useOutboxState } from './use-trip-recorder';

const REFRESH_INTERVAL_MS = 60_000;

export function TodayScreen(): ReactElement {
  const { localization } = useDependencies();
  const { isCarrierOffice } = getRouteAccess(useMember());
  const now = useNow(REFRESH_INTERVAL_MS);
  const banner = useOutboxBanner();
  const outboxState = useOutboxState();
  const unfinished = useUnfinishedDeliveries();
  const delivered = useRecentlyDeliveredDeliveries();

  const isLoaded = unfinished.data !== undefined && outboxState.isLoaded;
  // A job that has just been delivered is in both lists until both are refetched.
  const deliveriesById = new Map(
    [...(unfinished.data ?? []), ...(delivered.data ?? [])].map((delivery) => [delivery.id, delivery]),
  );
  const jobs = [...deliveriesById.values()].map((delivery) => applyOutbox(delivery, outboxState));
  const refresh = (): Promise<unknown> => Promise.all([unfinished.refetch(), delivered.refetch()]);
  const hasRefusal = outboxState.groups.some(({ refusal }) => refusal !== null);
  const isOutdated = isLoaded && hasRefreshError(unfinished);

  return (
    <TabScreen title="Today’s jobs" actions={<AccountButton />} banner={banner}>
      <PagedList
        items={isLoaded ? buildAgenda(jobs, now, localization.timeZone) : []}
        getKey={({ job }) => job.id}
        renderItem={(item) => <AgendaRow {...item} />}
        header={
          (hasRefusal || isOutdated) && (
            <>
              {isOutdated && <RefreshErrorNotice query={unfinished} />}
              <RefusalNotice />
            </>
          )
        }
        empty={
          isLoaded ? (
            <EmptyState
              illustration="truck"
              title="No jobs right now"
              text={
                isCarrierOffice
                  ? 'When you accept a request with yourself as the driver, the job appears here.'
                  : 'When your office gives you a job, it appears here.'
              }
              action={{ label: 'Check again', variant: 'secondary', onPress: () => void refresh() }}
            />
          ) : (
            <QueryFallback query={unfinished} subject="your jobs" skeleton={<CardListSkeleton />} />
          )
        }
        onRefresh={refresh}
        hasMore={unfinished.hasNextPage}
        isLoadingMore={unfinished.isFetchingNextPage}
        onLoadMore={unfinished.fetchNextPage}
      />
    </TabScreen>
  );
}

function AgendaRow({ job, heading }: AgendaItem): ReactElement {
  return (
    <Column gap="sm">
      {heading !== null && <SectionTitle title={heading} />}
      <JobCard job={job} />
      {heading === 'Current trip' && <LocationNotice />}
    </Column>
  );
}

import type { ReactNode } from 'react';

import { ScreenBannerProvider } from '../../ui/screen/screen-banner';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { DetailSkeleton } from '../../ui/skeleton';
import { isGoneError } from '../error-checks';
import { useIsOffline } from '../use-is-offline';
import { OfflineBanner } from './offline-banner';
import { hasRefreshError, QueryFallback, type QueryStatus, RefreshErrorNotice } from './query-fallback';

interface QueryScreenProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  /** The header's title while there is no data. */
  title: string;
  subject: string;
  skeleton?: ReactNode;
  /** Renders the whole screen, with its own scaffold. */
  children: (data: Data) => ReactNode;
}

/** A pushed screen about one record, with its loading, error, offline and gone states. */
export function QueryScreen<Data>({
  query,
  title,
  subject,
  skeleton = <DetailSkeleton />,
  children,
}: QueryScreenProps<Data>): ReactNode {
  const isOffline = useIsOffline();

  if (query.data === undefined || isGoneError(query.error)) {
    return (
      <StackScreen title={title}>
        <ScrollContent>
          <QueryFallback query={query} subject={subject} skeleton={skeleton} />
        </ScrollContent>
      </StackScreen>
    );
  }
  const banner = isOffline ? (
    <OfflineBanner />
  ) : (
    hasRefreshError(query) && <RefreshErrorNotice query={query} />
  );
  return <ScreenBannerProvider banner={banner}>{children(query.data)}</ScreenBannerProvider>;
}

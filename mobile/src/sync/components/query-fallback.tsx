import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { navigateBack } from '../../ui/screen/back-button';
import { useHiddenAppBanner } from '../../ui/screen/screen-banner';
import { ConnectionError } from '../api-client';
import { describeError } from '../describe-error';
import { isGoneError } from '../error-checks';

export type QueryStatus = Pick<UseQueryResult, 'error'> & { refetch: () => Promise<unknown> };

export interface QueryFallbackProps {
  query: QueryStatus;
  /** What the screen shows, in the user's words: "this delivery", "your trucks". */
  subject: string;
  skeleton: ReactNode;
  /** For a sheet or a card. */
  isCompact?: boolean;
}

/** What a query shows in place of its data: loading, offline with nothing cached, gone, or failed. */
export function QueryFallback({ query, subject, skeleton, isCompact }: QueryFallbackProps): ReactNode {
  const { error } = query;
  // The Offline banner announces saved data, which a screen in this state does not have.
  useHiddenAppBanner(!isCompact);
  if (error === null) return skeleton;

  const { title, message } = describeError(error);
  const retryAction = { label: 'Retry', onPress: () => void query.refetch() };

  if (isGoneError(error)) {
    const action = { label: 'Go back', onPress: navigateBack };
    return (
      <EmptyState illustration="gone" title={title} text={message} action={action} isCompact={isCompact} />
    );
  }
  if (error instanceof ConnectionError) {
    return (
      <EmptyState
        illustration="offline"
        title={title}
        text={`Fleetbook will load ${subject} as soon as you are back online.`}
        action={retryAction}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      illustration="error"
      title={`Could not load ${subject}`}
      text={message}
      action={retryAction}
      isCompact={isCompact}
    />
  );
}

/** Whether cached data is shown after a failure that the Offline banner does not explain. */
export function hasRefreshError({ error }: QueryStatus): boolean {
  return error !== null && !(error instanceof ConnectionError);
}

export function RefreshErrorNotice({ query }: { query: QueryStatus }): ReactNode {
  return (
    <Notice
      tone="warning"
      title="Could not refresh"
      text="This may be out of date."
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

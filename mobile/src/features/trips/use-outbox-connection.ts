import { useEffect } from 'react';

import { ConnectionError } from '../../sync/api-client';
import { hasErrorCode } from '../../sync/error-checks';
import { useSync } from '../../sync/sync-provider';
import { useOutboxState, useOwnerId, useTripRecorder } from './use-trip-recorder';

const UNDO_PERIOD_MS = 5000;

/** Opens the member's outbox, and shares what its requests learn with the rest of the app. */
export function useOutboxConnection(): void {
  const { outbox } = useTripRecorder();
  const { isServerReachable, refetchResources } = useSync();
  const ownerId = useOwnerId();
  const { heldStatus, groups, acknowledgements } = useOutboxState();

  useEffect(
    () =>
      outbox.open(ownerId, (error) => {
        if (error instanceof ConnectionError) isServerReachable.setState(false);
        if (hasErrorCode(error, 'unauthenticated', 'membership-required')) void refetchResources(['profile']);
      }),
    [outbox, ownerId, isServerReachable, refetchResources],
  );

  useEffect(
    () => isServerReachable.subscribe((isReachable) => isReachable && void outbox.flush()),
    [outbox, isServerReachable],
  );

  useEffect(() => {
    if (heldStatus === null) return;
    const timer = setTimeout(outbox.flush, UNDO_PERIOD_MS);
    return () => clearTimeout(timer);
  }, [outbox, heldStatus]);

  // Each answer to a status means that the job has changed, also when the socket is down.
  const lastAnswer = acknowledgements[0]?.updatedAt;
  const refusedGroupCount = groups.filter(({ refusal }) => refusal !== null).length;
  useEffect(() => {
    if (lastAnswer !== undefined || refusedGroupCount > 0) void refetchResources(['deliveries']);
  }, [refetchResources, lastAnswer, refusedGroupCount]);
}

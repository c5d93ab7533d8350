import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '../../sync/components/query-screen';
import { isGoneError } from '../../sync/error-checks';
import { describeRefusal, isJobLost } from '../../sync/outbox/refusal';
import { useMember } from '../../sync/use-session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { DetailSkeleton } from '../../ui/skeleton';
import { useDelivery } from '../deliveries/deliveries.queries';
import { applyOutbox, type Job } from './job';
import { openUnsentUpdates } from './outbox-banner';
import { useOutboxState } from './use-trip-recorder';

export function returnToToday(): void {
  router.dismissTo('/today');
}

/** Loads the route's job for a screen of the driver, and handles a job that is no longer theirs. */
export function JobScreen({ children }: { children: (job: Job) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDelivery(id);
  const outboxState = useOutboxState();
  const { driverId } = useMember();

  function renderDelivery(delivery: Delivery): ReactNode {
    const job = applyOutbox(delivery, outboxState);
    if (job.status === 'cancelled') return <LostJobScreen deliveryId={id} reason="job-cancelled" />;
    // An office member who drives can still read a job that is no longer theirs to drive.
    if (job.booking?.driver?.id !== driverId) return <LostJobScreen deliveryId={id} reason="not-found" />;
    return outboxState.isLoaded && children(job);
  }

  if (isGoneError(query.error)) return <LostJobScreen deliveryId={id} reason="not-found" />;
  return (
    <QueryScreen query={query} title="Job" subject="this job" skeleton={<JobSkeleton />}>
      {renderDelivery}
    </QueryScreen>
  );
}

function JobSkeleton(): ReactNode {
  return (
    <Card>
      <DetailSkeleton />
    </Card>
  );
}

function LostJobScreen({ deliveryId, reason }: { deliveryId: string; reason: string }): ReactNode {
  const refusal = useOutboxState().groups.find(
    (group) => group.entry.deliveryId === deliveryId && isJobLost(group.refusal),
  )?.refusal;
  const { title, message } = describeRefusal(refusal ?? reason);

  return (
    <StackScreen title="Job" footer={<Button label="Back to today’s jobs" onPress={returnToToday} />}>
      <ScrollContent>
        <EmptyState
          illustration="gone"
          title={title}
          text={message}
          action={
            refusal
              ? { label: 'See what was not sent', variant: 'secondary', onPress: openUnsentUpdates }
              : undefined
          }
        />
      </ScrollContent>
    </StackScreen>
  );
}

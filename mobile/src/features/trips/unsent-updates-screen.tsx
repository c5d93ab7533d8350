import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useOfflineReason } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { StackScreen } from '../../ui/screen/stack-screen';
import { returnToToday } from './job-screen';
import { UnsentJobCard } from './unsent-job-card';
import { useOutboxState, useTripRecorder } from './use-trip-recorder';

export function UnsentUpdatesScreen(): ReactElement {
  const { outbox } = useTripRecorder();
  const { groups, isLoaded } = useOutboxState();
  const offlineReason = useOfflineReason('send them');
  const sending = useMutation({ mutationFn: () => outbox.flush() });
  const jobNameById = new Map(groups.map(({ entry }) => [entry.deliveryId, entry.jobName]));

  return (
    <StackScreen
      title="Unsent updates"
      banner={null}
      footer={
        groups.some(({ refusal }) => refusal === null) && (
          <Button
            label="Send now"
            isLoading={sending.isPending}
            disabledReason={offlineReason}
            onPress={sending.mutate}
          />
        )
      }
    >
      <ScrollContent>
        {[...jobNameById].map(([deliveryId, jobName]) => (
          <UnsentJobCard
            key={deliveryId}
            job={{ deliveryId, jobName }}
            groups={groups.filter(({ entry }) => entry.deliveryId === deliveryId)}
          />
        ))}
        {isLoaded && groups.length === 0 && (
          <EmptyState
            illustration="inbox"
            title="Nothing left to send"
            text="Updates that you make without a signal wait here."
            action={{ label: 'Back to today’s jobs', onPress: returnToToday }}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

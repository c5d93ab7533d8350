import { PROBLEM_LABELS } from '@fleetbook/domain/problems/problems.schemas';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import type { EntryGroup } from '../../ports/outbox-store';
import type { JobIdentity } from '../../sync/outbox/outbox-entry';
import { describeRefusal } from '../../sync/outbox/refusal';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { type Formatter, useFormatter } from '../../ui/format/use-formatter';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Heading } from '../../ui/text';
import { TRIP_STEPS } from '../bookings/booking-labels';
import { PROBLEM_ICONS } from '../problems/problem-icons';
import { countEntries } from './unsent-updates';
import { useOwnerId, useTripRecorder } from './use-trip-recorder';

export function UnsentJobCard({ job, groups }: { job: JobIdentity; groups: EntryGroup[] }): ReactElement {
  const { dialogs } = useDependencies();
  const { outbox } = useTripRecorder();
  const ownerId = useOwnerId();
  const formatter = useFormatter();
  const retry = useMutation({ mutationFn: () => outbox.retryRefused(ownerId, job.deliveryId) });
  const refusals = [...new Set(groups.flatMap(({ refusal }) => refusal ?? []))];

  async function deleteRefused(): Promise<void> {
    const refusedCount = countEntries(groups.filter(({ refusal }) => refusal !== null));
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${formatter.formatCount(refusedCount, 'update')}?`,
      message: 'What is marked “Not accepted” is removed from this phone and cannot be sent later.',
      confirmLabel: 'Delete updates',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(ownerId, job.deliveryId, ({ refusal }) => refusal !== null);
  }

  return (
    <Card>
      <Heading variant="bodyStrong">{job.jobName}</Heading>
      {refusals.map((refusal) => {
        const { title, message } = describeRefusal(refusal);
        return <Notice key={refusal} tone="danger" title={title} text={message} />;
      })}
      <Column gap="none">
        {groups.map((group) => {
          const { icon, title, detail } = describeGroup(group, formatter);
          const state = group.refusal === null ? 'Waiting' : 'Not accepted';
          return (
            <ListRow
              key={group.sequence}
              icon={icon}
              title={title}
              subtitle={[state, detail].filter(Boolean).join(' · ')}
              subtitleTone={group.refusal === null ? 'secondary' : 'danger'}
            />
          );
        })}
      </Column>
      {refusals.length > 0 && (
        <ButtonRow>
          <Button variant="secondary" size="medium" label="Delete" onPress={() => void deleteRefused()} />
          <Button size="medium" label="Try again" isLoading={retry.isPending} onPress={retry.mutate} />
        </ButtonRow>
      )}
    </Card>
  );
}

function describeGroup(
  { entry, count }: EntryGroup,
  formatter: Formatter,
): { icon: LucideIcon; title: string; detail?: string } {
  switch (entry.kind) {
    case 'status':
      return {
        icon: Flag,
        title: TRIP_STEPS[entry.status].label,
        detail: formatter.formatShortDayTime(entry.at),
      };
    case 'problem':
      return {
        icon: PROBLEM_ICONS[entry.type],
        title: PROBLEM_LABELS[entry.type],
        detail: formatter.formatShortDayTime(entry.at),
      };
    case 'ping':
      return {
        icon: Route,
        title: formatter.formatCount(count, 'position'),
        detail: `since ${formatter.formatShortDayTime(entry.fix.at)}`,
      };
    case 'photo':
      return { icon: Camera, title: formatter.formatCount(count, 'photo') };
    case 'sharing':
      return { icon: LocateFixed, title: 'Location sharing setting' };
  }
}

import type { TruckDetail } from '@fleetbook/domain/fleet/schedule.schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '../../../ui/format/use-formatter';
import { Column, Row, SplitRow } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { formatRoute, formatStopWindow } from '../../deliveries/delivery-labels';
import { StatusPill } from '../../deliveries/status-pill';
import { formatDateRange } from '../fleet-labels';
import { DAY_STATE_LABELS, groupDayRanges } from './day-states';
import { DayStateSwatch, ScheduleStrip } from './schedule-strip';

export function TruckCalendar({ days }: Pick<TruckDetail, 'days'>): ReactNode {
  const formatter = useFormatter();
  return (
    <>
      <ScheduleStrip days={days} />
      <Column gap="sm">
        {groupDayRanges(days).map((range) => (
          <SplitRow key={range.from} accessible>
            <Row>
              <DayStateSwatch state={range.state} />
              <Text variant="label">{DAY_STATE_LABELS[range.state].label}</Text>
            </Row>
            <Text variant="caption" tone="secondary">
              {formatDateRange(range, formatter)}
            </Text>
          </SplitRow>
        ))}
      </Column>
    </>
  );
}

export function TruckJobs({ jobs }: Pick<TruckDetail, 'jobs'>): ReactNode {
  const formatter = useFormatter();
  if (jobs.length === 0) return null;

  return (
    <Section title="Jobs">
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          title={formatRoute(job)}
          subtitle={`${job.reference} · ${formatStopWindow(job.pickup, formatter)}`}
          onPress={() => router.push(`/deliveries/${job.id}`)}
        >
          <Row style={{ paddingTop: 6 }}>
            <StatusPill status={job.status} />
          </Row>
        </ListRow>
      ))}
    </Section>
  );
}

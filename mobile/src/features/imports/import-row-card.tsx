import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import { formatTemperatureRange } from '@fleetbook/domain/deliveries/temperature-range';
import type { ImportProblem, ImportRow } from '@fleetbook/domain/imports/imports.schemas';
import type { ComponentProps, ReactElement } from 'react';

import { Card } from '../../ui/card';
import { type Formatter, useFormatter } from '../../ui/format/use-formatter';
import { toCalendarDate } from '../../ui/format/wall-clock';
import { SplitRow } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Pill } from '../../ui/pill';
import { RouteStops } from '../../ui/route-stops';
import { Text } from '../../ui/text';
import { formatLoad, formatTown, getStreetLine } from '../deliveries/delivery-labels';
import { TRUCK_TYPE_LABELS } from '../fleet/truck-type-labels';
import { APPEARANCE_BY_STATE } from './row-states';

const QUESTION_APPEARANCE = { label: 'Needs an answer', tone: 'warning' } as const;

/** A row as the server understood it, or its problems. */
export function ImportRowCard({ row }: { row: ImportRow }): ReactElement {
  const { rowNumber, state, summary, delivery, problems } = row;
  const formatter = useFormatter();
  const hasOnlyQuestions = state === 'problem' && problems.every(({ isQuestion }) => isQuestion);

  return (
    <Card>
      <SplitRow>
        <Pill {...(hasOnlyQuestions ? QUESTION_APPEARANCE : APPEARANCE_BY_STATE[state])} />
        <Text variant="caption" tone="secondary" tabular>
          {[delivery?.orderNumber, `Row ${rowNumber}`].filter(Boolean).join(' · ')}
        </Text>
      </SplitRow>
      {delivery === null ? (
        summary !== '' && <Text variant="bodyStrong">{summary}</Text>
      ) : (
        <>
          <RouteStops
            pickup={describeStop(delivery.pickup, formatter)}
            dropoff={describeStop(delivery.dropoff, formatter)}
          />
          <Text variant="caption" tone="secondary">
            {[
              delivery.cargo,
              formatLoad(delivery, formatter),
              TRUCK_TYPE_LABELS[delivery.truckType],
              formatTemperatureRange(delivery),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </>
      )}
      {problems.map((problem, index) => (
        <Notice
          key={index}
          tone={problem.isQuestion ? 'warning' : 'danger'}
          title={describeCell(problem)}
          text={`${problem.message}.`}
          isAnnounced={false}
        />
      ))}
    </Card>
  );
}

function describeStop(stop: Stop, formatter: Formatter): ComponentProps<typeof RouteStops>['pickup'] {
  const details = [getStreetLine(stop), stop.contactName, stop.contactPhone, stop.notes]
    .filter(Boolean)
    .join(' · ');
  return {
    title: formatTown(stop),
    subtitle: formatDatedWindow(stop, formatter),
    content: details !== '' && (
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {details}
      </Text>
    ),
  };
}

/** Always names the month and year, so that a misread date is visible. */
function formatDatedWindow({ windowStart, windowEnd, timeZone }: Stop, formatter: Formatter): string {
  if (toCalendarDate(windowStart, timeZone) === toCalendarDate(windowEnd, timeZone)) {
    return `${formatter.formatDate(windowStart, timeZone)}, ${formatter.formatTimeRange(windowStart, windowEnd, timeZone)}`;
  }
  return [windowStart, windowEnd]
    .map((time) => `${formatter.formatDate(time, timeZone)}, ${formatter.formatTime(time, timeZone)}`)
    .join(' – ');
}

/** Pallets (column P): “many” */
function describeCell({ header, columnLetter, value }: ImportProblem): string {
  const column = columnLetter === null ? (header ?? 'Extra cell') : `${header} (column\u00a0${columnLetter})`;
  return value === '' ? column : `${column}: “${value}”`;
}

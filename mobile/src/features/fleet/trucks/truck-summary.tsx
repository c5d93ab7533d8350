import type { ListedTruck } from '@fleetbook/domain/fleet/schedule.schemas';
import type { ReactElement } from 'react';

import { useFormatter } from '../../../ui/format/use-formatter';
import { Column, SplitRow } from '../../../ui/layout';
import { Pill } from '../../../ui/pill';
import { Text } from '../../../ui/text';
import { formatTruckCapacity } from '../fleet-labels';
import { useCompanyDate } from '../use-company-date';
import { DAY_STATE_LABELS } from './day-states';

export function TruckSummary({ truck }: { truck: ListedTruck }): ReactElement {
  const formatter = useFormatter();
  const companyDate = useCompanyDate();
  // A cached schedule can start before today.
  const today = truck.days.find((day) => day.date === companyDate);
  const status = today && DAY_STATE_LABELS[today.state];

  return (
    <Column gap="none">
      <SplitRow>
        <Text variant="heading" style={{ flexShrink: 1 }}>
          {truck.plate}
        </Text>
        {truck.archived ? (
          <Pill label="Archived" tone="neutral" />
        ) : (
          status && <Pill label={`${status.label} today`} tone={status.tone} />
        )}
      </SplitRow>
      <Text variant="caption" tone="secondary">
        {formatTruckCapacity(truck, formatter)}
      </Text>
    </Column>
  );
}

import { MIN_RATED_JOB_COUNT } from '@fleetbook/domain/carriers/carrier-record';
import type { CarrierRecord } from '@fleetbook/domain/carriers/carriers.schemas';
import type { ReactElement } from 'react';

import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { Column, ColumnGrid, Divider } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatOnTimeShare } from './carrier-labels';

export function RecordCard({ record }: { record: CarrierRecord }): ReactElement {
  const formatter = useFormatter();
  const onTimeShare = formatOnTimeShare(record, formatter);

  return (
    <Card>
      <ColumnGrid minColumnWidth={76}>
        <Statistic
          value={onTimeShare ?? 'New'}
          label={onTimeShare === undefined ? 'No score yet' : 'On time'}
        />
        <Statistic value={formatter.formatNumber(record.deliveredCount)} label="Delivered" />
        <Statistic value={formatter.formatNumber(record.handedBackCount)} label="Handed back" />
      </ColumnGrid>
      <Divider />
      <Text variant="caption" tone="secondary">
        {onTimeShare === undefined
          ? `The on-time score appears after ${MIN_RATED_JOB_COUNT} delivered jobs.`
          : 'Measured on all its Fleetbook jobs. On time means at the drop-off before the window ended.'}
      </Text>
    </Card>
  );
}

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column accessible gap="none">
      <Text variant="price" tabular>
        {value}
      </Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Column>
  );
}

import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ReactElement } from 'react';

import { useFormatter } from '../../ui/format/use-formatter';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { formatStopWindow } from '../deliveries/delivery-labels';
import { useArrivalEstimate } from './use-arrival-estimate';

/** Renders nothing unless the delivery is at pickup or in transit. */
export function ArrivalHeadline({ delivery }: { delivery: Delivery }): ReactElement | null {
  const formatter = useFormatter();
  const estimate = useArrivalEstimate(delivery);
  if (estimate === null) return null;

  const { time, remainingDistance, punctuality } = estimate;
  return (
    <Column gap="xs">
      <Heading variant="title" tabular>
        {time === undefined ? punctuality.text : `Arrives about ${time}`}
      </Heading>
      <Column gap="none">
        {remainingDistance !== undefined && (
          <Text variant="caption" tone="secondary">
            <Text variant="captionStrong" tone={punctuality.tone}>
              {punctuality.text}
            </Text>
            {` · ${remainingDistance} to go · estimate`}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {`Drop-off window: ${formatStopWindow(delivery.dropoff, formatter)}`}
        </Text>
      </Column>
    </Column>
  );
}

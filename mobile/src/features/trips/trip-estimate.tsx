import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';
import type { ReactElement } from 'react';

import { Text } from '../../ui/text';
import { useArrivalEstimate } from '../tracking/use-arrival-estimate';
import type { Job } from './job';

/** The offices' estimate, calculated from the phone's own position and statuses so that it works offline. */
export function TripEstimate({
  job,
  position,
}: {
  job: Job;
  position: Position | null;
}): ReactElement | null {
  const unsentEvents = job.unsentStatus ? [{ type: job.unsentStatus.status, at: job.unsentStatus.at }] : [];
  const estimate = useArrivalEstimate({
    ...job,
    lastPos: position,
    timeline: [...job.timeline, ...unsentEvents],
  });
  if (estimate === null) return null;

  const { time, punctuality } = estimate;
  return (
    <Text variant="bodyMedium" tone="secondary" tabular>
      {time !== undefined && `${job.status === 'atPickup' ? 'Drop-off ETA' : 'ETA'} ${time} · `}
      <Text variant="bodyMedium" tone={punctuality.tone}>
        {punctuality.text}
      </Text>
    </Text>
  );
}

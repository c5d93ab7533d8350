import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';
import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import type { EdgePadding } from '../../ports/map';
import { formatAddress, formatRoute, STOP_LABELS } from '../deliveries/delivery-labels';
import type { Job } from './job';

interface TripMapProps {
  job: Job;
  position: Position | null;
  edgePadding: Partial<EdgePadding>;
}

export function TripMap({ job, position, edgePadding }: TripMapProps): ReactElement {
  const { MapView } = useDependencies();
  return (
    <MapView
      accessibilityLabel={`Map of ${formatRoute(job)}`}
      stops={(['pickup', 'dropoff'] as const).map((kind) => ({
        kind,
        position: job[kind],
        accessibilityLabel: `${STOP_LABELS[kind]}, ${formatAddress(job[kind])}`,
      }))}
      vehicles={
        position
          ? [
              {
                id: job.id,
                position,
                heading: position.heading,
                isStale: false,
                accessibilityLabel: 'Your truck',
              },
            ]
          : []
      }
      remainingRoute={[position ?? job.pickup, job.dropoff]}
      fitCoordinates={[job.pickup, job.dropoff]}
      fitKey={job.id}
      edgePadding={edgePadding}
    />
  );
}

import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import type { MapProps } from '../../ports/map';
import { formatAddress, formatRoute, STOP_LABELS } from '../deliveries/delivery-labels';
import { useTrail } from './tracking.queries';
import { useSignal } from './use-signal';
import { createVehicleMarker } from './vehicle-marker';

interface DeliveryMapProps extends Pick<MapProps, 'edgePadding' | 'style'> {
  delivery: Delivery;
}

/** A delivery's stops, the driven trail, the way ahead and the live marker. */
export function DeliveryMap({ delivery, ...mapProps }: DeliveryMapProps): ReactElement {
  const { MapView } = useDependencies();
  const { pickup, dropoff } = delivery;
  const { position: lastPosition, now } = useSignal(delivery);
  const { data: fetchedTrail } = useTrail(delivery);

  const position = isInGroup(delivery.status, 'onTheRoad') ? lastPosition : null;
  // An undone arrival leaves its trail in the cache.
  const points = isInGroup(delivery.status, 'upcoming') ? [] : (fetchedTrail?.points ?? []);
  const trail = position === null ? points : [...points, position];
  const marker = position && createVehicleMarker(delivery, position, now);

  return (
    <MapView
      {...mapProps}
      accessibilityLabel={`Map of ${formatRoute(delivery)}`}
      stops={(['pickup', 'dropoff'] as const).map((kind) => ({
        kind,
        position: delivery[kind],
        accessibilityLabel: `${STOP_LABELS[kind]}, ${formatAddress(delivery[kind])}`,
      }))}
      vehicles={marker ? [{ ...marker, label: marker.isStale ? marker.label : undefined }] : []}
      trail={trail}
      remainingRoute={[trail.at(-1) ?? pickup, dropoff]}
      fitCoordinates={[pickup, dropoff, ...trail]}
      fitKey={`${delivery.id} ${position !== null} ${points.length > 1}`}
    />
  );
}

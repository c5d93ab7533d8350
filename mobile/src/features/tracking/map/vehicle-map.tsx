import { getNewerPosition } from '@fleetbook/domain/tracking/signal-state';
import type { Vehicle } from '@fleetbook/domain/tracking/vehicles.schemas';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '../../../ports/dependencies';
import type { MapProps } from '../../../ports/map';
import { useSync } from '../../../sync/sync-provider';
import { useNow } from '../../../ui/format/use-now';
import { AGE_REFRESH_INTERVAL_MS } from '../use-signal';
import { createVehicleMarker } from '../vehicle-marker';

/** A new age redraws its marker, so a map with more vehicles than this advances the ages less often. */
const MAX_SMALL_FLEET_SIZE = 30;
const LARGE_FLEET_AGE_REFRESH_INTERVAL_MS = 30_000;

interface VehicleMapProps extends Pick<MapProps, 'edgePadding' | 'onVehiclePress'> {
  vehicles: readonly Vehicle[];
  /** A new value makes the camera show all vehicles again. */
  fitKey: number;
}

/** Only this part of the screen follows every position. The map renders just the markers that changed. */
export function VehicleMap({ vehicles, fitKey, ...mapProps }: VehicleMapProps): ReactElement {
  const { MapView } = useDependencies();
  const livePositions = useStore(useSync().livePositions);
  const now = useNow(
    vehicles.length > MAX_SMALL_FLEET_SIZE ? LARGE_FLEET_AGE_REFRESH_INTERVAL_MS : AGE_REFRESH_INTERVAL_MS,
  );

  const markers = vehicles.flatMap((vehicle) => {
    const position = getNewerPosition(vehicle.lastPos, livePositions[vehicle.id]);
    return position === null ? [] : createVehicleMarker(vehicle, position, now);
  });
  const hasMarkers = markers.length > 0;

  return (
    <MapView
      {...mapProps}
      accessibilityLabel="Map of the trucks on the road"
      vehicles={markers}
      fitCoordinates={
        hasMarkers ? markers.map(({ position }) => position) : vehicles.map(({ pickup }) => pickup)
      }
      fitKey={`${fitKey} ${hasMarkers} ${vehicles.length > 0}`}
    />
  );
}

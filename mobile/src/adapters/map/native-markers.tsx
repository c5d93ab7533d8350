import type { Coordinates } from '@fleetbook/domain/places/distance';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import type { MapStop, MapVehicle } from '../../ports/map';
import { StopMarkerView } from '../../ui/map/stop-marker-view';
import { VEHICLE_MARKER_LAYOUT, VehicleMarkerView } from '../../ui/map/vehicle-marker-view';
import { useTheme } from '../../ui/theme';

const REDRAW_DURATION_MS = 500;

// Google Maps positions a marker by `anchor`, Apple Maps by `centerOffset`.
const { height, anchorY } = VEHICLE_MARKER_LAYOUT;
const VEHICLE_ANCHOR = { x: 0.5, y: anchorY / height };
const VEHICLE_CENTER_OFFSET = { x: 0, y: height / 2 - anchorY };
const STOP_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Google Maps draws a marker's view into a bitmap: on every frame while `tracksViewChanges` is true, and never
 * while it is false. Returns true for a moment after `appearance` or the theme changes.
 */
function useViewTracking(appearance: string): boolean {
  const themedAppearance = `${useTheme().scheme} ${appearance}`;
  const [drawnAppearance, setDrawnAppearance] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(themedAppearance), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [themedAppearance]);

  return drawnAppearance !== themedAppearance;
}

export function StopMarker({ kind, position, accessibilityLabel }: MapStop): ReactElement {
  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={STOP_ANCHOR}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={useViewTracking(kind)}
    >
      <StopMarkerView kind={kind} />
    </Marker>
  );
}

/** The position is flattened so that `memo` compares it by value. */
interface VehicleMarkerProps extends Omit<MapVehicle, 'position'>, Coordinates {
  onPress: (vehicleId: string) => void;
}

export const VehicleMarker = memo(function VehicleMarker({
  id,
  lat,
  lng,
  accessibilityLabel,
  onPress,
  ...appearance
}: VehicleMarkerProps): ReactElement {
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={VEHICLE_ANCHOR}
      centerOffset={VEHICLE_CENTER_OFFSET}
      zIndex={appearance.isStale ? 1 : 2}
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={useViewTracking(JSON.stringify(appearance))}
      onPress={() => onPress(id)}
    >
      <VehicleMarkerView {...appearance} />
    </Marker>
  );
});

import type { Coordinates } from '@fleetbook/domain/places/distance';
import { memo, type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { type MapMarker, Marker } from 'react-native-maps';

import type { MapStop, MapVehicle } from '../../ports/map';
import { StopMarkerView } from '../../ui/map/stop-marker-view';
import { VEHICLE_MARKER_LAYOUT, VehicleMarkerView } from '../../ui/map/vehicle-marker-view';
import { useTheme } from '../../ui/theme';

/** Lets the native views of the marker be mounted first. */
const REDRAW_DELAY_MS = 100;

// Google Maps positions a marker by `anchor`, Apple Maps by `centerOffset`.
const { height, anchorY } = VEHICLE_MARKER_LAYOUT;
const VEHICLE_ANCHOR = { x: 0.5, y: anchorY / height };
const VEHICLE_CENTER_OFFSET = { x: 0, y: height / 2 - anchorY };
const STOP_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Google Maps shows a bitmap of the marker's view. `tracksViewChanges` misses a change that keeps the view's
 * size and position, such as a new age, so the marker is redrawn after `appearance` or the theme changes.
 */
function useRedrawingRef(appearance: string): RefObject<MapMarker | null> {
  const markerRef = useRef<MapMarker>(null);
  const { scheme } = useTheme();

  useEffect(() => {
    const timer = setTimeout(() => markerRef.current?.redraw(), REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearance, scheme]);

  return markerRef;
}

export function StopMarker({ kind, position, accessibilityLabel }: MapStop): ReactElement {
  return (
    <Marker
      ref={useRedrawingRef(kind)}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={STOP_ANCHOR}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={false}
    >
      <StopMarkerView kind={kind} />
    </Marker>
  );
}

/** The position is flattened so that `memo` compares it by value. */
interface VehicleMarkerProps extends Omit<MapVehicle, 'position'>, Coordinates {
  isHidden: boolean;
  onPress: (vehicleId: string) => void;
}

export const VehicleMarker = memo(function VehicleMarker({
  id,
  lat,
  lng,
  accessibilityLabel,
  isHidden,
  onPress,
  ...appearance
}: VehicleMarkerProps): ReactElement {
  return (
    // No zIndex: React Native reorders native children by it, which is an insertion (see useMarkerSlots).
    <Marker
      ref={useRedrawingRef(JSON.stringify(appearance))}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={VEHICLE_ANCHOR}
      centerOffset={VEHICLE_CENTER_OFFSET}
      opacity={isHidden ? 0 : 1}
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={false}
      onPress={() => !isHidden && onPress(id)}
    >
      <VehicleMarkerView {...appearance} />
    </Marker>
  );
});

import type { MapStop, MapVehicle } from '@fleetbook/mobile/src/ports/map';
import { StopMarkerView } from '@fleetbook/mobile/src/ui/map/stop-marker-view';
import { VEHICLE_MARKER_LAYOUT, VehicleMarkerView } from '@fleetbook/mobile/src/ui/map/vehicle-marker-view';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Point } from './camera';

export function StopMarker({
  kind,
  accessibilityLabel,
  x,
  y,
}: Omit<MapStop, 'position'> & Point): ReactElement {
  return (
    <View
      role="img"
      aria-label={accessibilityLabel}
      testID={`stop-marker-${kind}`}
      style={[styles.stop, { left: x, top: y }]}
    >
      <StopMarkerView kind={kind} />
    </View>
  );
}

interface VehicleMarkerProps extends Omit<MapVehicle, 'position'>, Point {
  onPress: (vehicleId: string) => void;
}

export const VehicleMarker = memo(function VehicleMarker({
  id,
  x,
  y,
  accessibilityLabel,
  onPress,
  ...appearance
}: VehicleMarkerProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={appearance.isStale ? 'vehicle-marker-stale' : 'vehicle-marker-live'}
      style={[styles.vehicle, { left: x, top: y - VEHICLE_MARKER_LAYOUT.anchorY }]}
      onPress={() => onPress(id)}
    >
      <VehicleMarkerView {...appearance} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  stop: { position: 'absolute', transform: 'translate(-50%, -50%)' },
  vehicle: { position: 'absolute', transform: 'translateX(-50%)' },
});

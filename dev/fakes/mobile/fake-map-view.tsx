import type { MapProps } from '@fleetbook/mobile/src/ports/map';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

/**
 * A map without geography. A vehicle is a button with the test id `vehicle-marker-live` or
 * `vehicle-marker-stale`, and its position "lat,lng" as the accessibility value.
 * `fireEvent(screen.getByTestId('map'), 'centerChange', { lat, lng })` moves the pin.
 */
export function FakeMapView({
  accessibilityLabel,
  stops = [],
  vehicles = [],
  onVehiclePress,
}: MapProps): ReactElement {
  return (
    <View testID="map" aria-label={accessibilityLabel}>
      {stops.map((stop, index) => (
        <View key={index} testID={`stop-marker-${stop.kind}`} aria-label={stop.accessibilityLabel} />
      ))}
      {vehicles.map((vehicle) => (
        <Pressable
          key={vehicle.id}
          testID={vehicle.isStale ? 'vehicle-marker-stale' : 'vehicle-marker-live'}
          role="button"
          aria-label={vehicle.accessibilityLabel}
          aria-valuetext={`${vehicle.position.lat},${vehicle.position.lng}`}
          onPress={() => onVehiclePress?.(vehicle.id)}
        >
          <Text>{vehicle.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

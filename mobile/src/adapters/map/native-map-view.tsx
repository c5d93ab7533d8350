import type { Coordinates } from '@fleetbook/domain/places/distance';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapProps, MapVehicle } from '../../ports/map';
import { CenterPin } from '../../ui/map/center-pin';
import { calculateFitBounds, NO_PADDING } from '../../ui/map/fit-bounds';
import { useVehiclePress } from '../../ui/map/use-vehicle-press';
import { useTheme } from '../../ui/theme';
import { MOTION_DURATION_MS } from '../../ui/tokens';
import { createGoogleMapStyle } from './google-map-style';
import { StopMarker, VehicleMarker } from './native-markers';
import { useMarkerSlots } from './use-marker-slots';

// Android measures the pattern in pixels, iOS in points.
const DOT_PATTERN = [1, Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(5) : 7];

// A transparent marker still takes taps, so it is also moved to Antarctica.
const HIDDEN_VEHICLE: MapVehicle = {
  id: '',
  position: { lat: -84, lng: 0 },
  heading: null,
  isStale: true,
  accessibilityLabel: '',
};

export function NativeMapView(props: MapProps): ReactElement {
  const { stops = [], vehicles = [], trail = [], remainingRoute = [] } = props;
  const { fitKey, onCenterChange } = props;
  const { colors, scheme } = useTheme();
  const mapStyle = useMemo(() => createGoogleMapStyle(colors), [colors]);
  const edgePadding = { ...NO_PADDING, ...props.edgePadding };
  const handleVehiclePress = useVehiclePress(props.onVehiclePress);
  const markerSlots = useMarkerSlots(vehicles);
  const isMotionReduced = useReducedMotion();

  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => calculateFitRegion(props));
  const [isReady, setIsReady] = useState(false);
  // Apple Maps does not report whether a gesture caused a region change.
  const isMovedByUser = useRef(false);

  const fitCamera = useEffectEvent(() => {
    isMovedByUser.current = false;
    mapRef.current?.animateToRegion(calculateFitRegion(props), isMotionReduced ? 0 : MOTION_DURATION_MS);
  });
  useEffect(() => {
    if (isReady) fitCamera();
  }, [isReady, fitKey]);

  return (
    <View
      style={[styles.container, props.style]}
      onTouchStart={() => {
        isMovedByUser.current = true;
      }}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.accessibilityLabel}
        initialRegion={initialRegion}
        // On Android, setting the padding of a map that is not ready throws.
        mapPadding={isReady ? edgePadding : undefined}
        customMapStyle={mapStyle}
        userInterfaceStyle={scheme}
        // A marker's heading assumes that north is up.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={({ latitude, longitude }) => {
          if (isMovedByUser.current) onCenterChange?.({ lat: latitude, lng: longitude });
        }}
      >
        {/* The lines are mounted also while empty: see useMarkerSlots. */}
        <Polyline
          coordinates={remainingRoute.map(convertToLatLng)}
          strokeColor={colors.text}
          strokeWidth={3}
          lineCap="round"
          lineDashPattern={DOT_PATTERN}
        />
        <Polyline coordinates={trail.map(convertToLatLng)} strokeColor={colors.accent} strokeWidth={4} />
        {stops.map((stop, index) => (
          <StopMarker key={index} {...stop} />
        ))}
        {markerSlots.map((slot, index) => {
          const { position, ...vehicle } = slot ?? HIDDEN_VEHICLE;
          return (
            <VehicleMarker
              key={index}
              {...vehicle}
              lat={position.lat}
              lng={position.lng}
              isHidden={slot === undefined}
              onPress={handleVehiclePress}
            />
          );
        })}
      </MapView>
      {onCenterChange && <CenterPin edgePadding={edgePadding} />}
    </View>
  );
}

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

// `fitToCoordinates` is not used: for one point it zooms in to the maximum.
function calculateFitRegion(props: MapProps): Region {
  const { center, latSpan, lngSpan } = calculateFitBounds(props);
  return { ...convertToLatLng(center), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });

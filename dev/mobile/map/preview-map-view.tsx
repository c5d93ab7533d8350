import type { Coordinates } from '@fleetbook/domain/places/distance';
import type { MapProps } from '@fleetbook/mobile/src/ports/map';
import { CenterPin } from '@fleetbook/mobile/src/ui/map/center-pin';
import { calculateFitBounds, NO_PADDING } from '@fleetbook/mobile/src/ui/map/fit-bounds';
import { useVehiclePress } from '@fleetbook/mobile/src/ui/map/use-vehicle-press';
import { useTheme } from '@fleetbook/mobile/src/ui/theme';
import { type CSSProperties, type PointerEvent, type ReactElement, useState, type WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { BaseMap } from './base-map';
import {
  type Camera,
  fitCamera,
  getCoordinatesAt,
  getPaddedCenter,
  projectToScreen,
  type Size,
  zoomCamera,
} from './camera';
import { StopMarker, VehicleMarker } from './preview-markers';
import { TownLabels } from './town-labels';

const ZOOM_PER_WHEEL_PIXEL = 1.003;
const GESTURE_AREA_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};

/** Draws Natural Earth's countries in place of map tiles. Drag to pan, scroll to zoom. */
export function PreviewMapView(props: MapProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      testID="map"
      style={[styles.container, props.style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size, and must keep its camera.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MapContent key={props.fitKey} {...props} size={size} />}
    </View>
  );
}

function MapContent(props: MapProps & { size: Size }): ReactElement {
  const { stops = [], vehicles = [], trail = [], remainingRoute = [], onCenterChange, size } = props;
  const { colors } = useTheme();
  const edgePadding = { ...NO_PADDING, ...props.edgePadding };
  const center = getPaddedCenter(size, edgePadding);
  const handleVehiclePress = useVehiclePress(props.onVehiclePress);
  const [bounds] = useState(() => calculateFitBounds(props));
  const [movedCamera, setMovedCamera] = useState<Camera>();
  const camera = movedCamera ?? fitCamera(bounds, size, edgePadding);
  const [isDragging, setIsDragging] = useState(false);

  function dragMap({ buttons, movementX, movementY, currentTarget, pointerId }: PointerEvent): void {
    if (buttons === 0) return;
    currentTarget.setPointerCapture(pointerId);
    setIsDragging(true);
    setMovedCamera((current = camera) => ({
      ...current,
      x: current.x + movementX,
      y: current.y + movementY,
    }));
  }

  function finishDrag(): void {
    if (isDragging) onCenterChange?.(getCoordinatesAt(center, camera));
    setIsDragging(false);
  }

  function zoomMap({ clientX, clientY, currentTarget, deltaY }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const focus = onCenterChange ? center : { x: clientX - left, y: clientY - top };
    setMovedCamera((current = camera) => zoomCamera(current, ZOOM_PER_WHEEL_PIXEL ** -deltaY, focus));
  }

  function formatPoints(path: readonly Coordinates[]): string {
    return path
      .map((coordinates) => projectToScreen(coordinates, camera))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  return (
    <div style={{ position: 'absolute', inset: 0 }} onWheel={zoomMap}>
      <div aria-hidden style={GESTURE_AREA_STYLE} onPointerMove={dragMap} onPointerUp={finishDrag}>
        <Svg {...size} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <BaseMap camera={camera} size={size} />
          <TownLabels
            camera={camera}
            size={size}
            vehiclePoints={vehicles.map(({ position }) => projectToScreen(position, camera))}
          />
          <Polyline
            points={formatPoints(remainingRoute)}
            stroke={colors.text}
            strokeWidth={2.5}
            strokeDasharray="1 7"
          />
          <Polyline points={formatPoints(trail)} stroke={colors.accent} strokeWidth={4} />
        </Svg>
      </div>
      {stops.map(({ position, ...stop }, index) => (
        <StopMarker key={index} {...stop} {...projectToScreen(position, camera)} />
      ))}
      {vehicles.map(({ position, ...vehicle }) => (
        <VehicleMarker
          key={vehicle.id}
          {...vehicle}
          {...projectToScreen(position, camera)}
          onPress={handleVehiclePress}
        />
      ))}
      {onCenterChange && <CenterPin edgePadding={edgePadding} />}
    </div>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});

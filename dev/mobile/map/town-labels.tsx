import { useTheme } from '@fleetbook/mobile/src/ui/theme';
import { fontFamilies } from '@fleetbook/mobile/src/ui/tokens';
import type { ReactElement } from 'react';
import { Circle, G, Text } from 'react-native-svg';

import { type Camera, type Point, projectToScreen, type Size } from './camera';
// Name to [lat, lng], most populous first. From GeoNames, CC BY 4.0.
import towns from './towns.json';

const MIN_LABEL_DISTANCE: Point = { x: 84, y: 52 };
const LABEL_OFFSET_Y = 19;
const VEHICLE_CLEARANCE = 40;
const CHARACTER_WIDTH = 7;
const STATUS_BAR_HEIGHT = 48;

interface TownLabelsProps {
  camera: Camera;
  size: Size;
  vehiclePoints: Point[];
}

export function TownLabels(props: TownLabelsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G fill={colors.textSecondary} opacity={0.9}>
      {selectLabels(props).map(({ name, x, y }) => (
        <G key={name} transform={`translate(${x} ${y})`}>
          <Circle r={2} />
          <Text y={LABEL_OFFSET_Y} textAnchor="middle" fontSize={11} fontFamily={fontFamilies.semiBold}>
            {name}
          </Text>
        </G>
      ))}
    </G>
  );
}

/** Of two towns whose labels would crowd each other, keeps the larger. */
function selectLabels({ camera, size, vehiclePoints }: TownLabelsProps): (Point & { name: string })[] {
  const labels: (Point & { name: string })[] = [];
  for (const [name, [lat = 0, lng = 0]] of Object.entries(towns)) {
    const { x, y } = projectToScreen({ lat, lng }, camera);
    const isCrowded = labels.some(
      (label) => Math.abs(label.x - x) < MIN_LABEL_DISTANCE.x && Math.abs(label.y - y) < MIN_LABEL_DISTANCE.y,
    );
    if (!isCrowded) labels.push({ name, x, y });
  }
  return labels.filter(({ name, x, y }) => {
    const halfWidth = (name.length * CHARACTER_WIDTH) / 2;
    const isInView =
      x > halfWidth &&
      x < size.width - halfWidth &&
      y > STATUS_BAR_HEIGHT &&
      y < size.height - LABEL_OFFSET_Y;
    const isCovered = vehiclePoints.some(
      (point) =>
        Math.abs(point.x - x) < halfWidth + VEHICLE_CLEARANCE && Math.abs(point.y - y) < VEHICLE_CLEARANCE,
    );
    return isInView && !isCovered;
  });
}

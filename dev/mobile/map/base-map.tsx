import { useTheme } from '@fleetbook/mobile/src/ui/theme';
import type { ReactElement } from 'react';
import { G, Path, Pattern, Rect } from 'react-native-svg';

import type { Camera, Size } from './camera';
import { getWorldShapes, isShapeVisible, type Shape } from './world-shapes';

/** From this scale the atlas has no detail left, and invented streets show that the map moves. */
const STREET_LEVEL_SCALE = 800;
const STREET_TILE_SCALE = 4096;

interface BaseMapProps {
  camera: Camera;
  size: Size;
}

export function BaseMap({ camera, size }: BaseMapProps): ReactElement {
  const { colors } = useTheme();
  const { countries, borders } = getWorldShapes();

  function renderShape(shape: Shape, index: number): ReactElement | false {
    return isShapeVisible(shape, camera, size) && <Path key={index} d={shape.path} />;
  }

  return (
    <>
      <Rect {...size} fill={colors.mapWater} />
      <G transform={`matrix(${camera.scale} 0 0 ${camera.scale} ${camera.x} ${camera.y})`}>
        <G fill={colors.mapLand}>{countries.map(renderShape)}</G>
        <G fill="none" stroke={colors.mapBorder} strokeWidth={1.1 / camera.scale} strokeLinejoin="round">
          {borders.map(renderShape)}
        </G>
      </G>
      {camera.scale > STREET_LEVEL_SCALE && <Streets camera={camera} size={size} />}
    </>
  );
}

function Streets({ camera, size }: BaseMapProps): ReactElement {
  const { colors, scheme } = useTheme();
  const scale = camera.scale / STREET_TILE_SCALE;
  const tileSize = 320 * scale;
  return (
    <>
      <Pattern
        id="streets"
        patternUnits="userSpaceOnUse"
        x={camera.x % tileSize}
        y={camera.y % tileSize}
        width={tileSize}
        height={tileSize}
      >
        <G
          transform={`scale(${scale})`}
          fill="none"
          stroke={scheme === 'dark' ? colors.divider : colors.surface}
        >
          <Path d="M0 70C110 70 210 110 320 70M90 0C70 110 110 210 90 320" strokeWidth={13} />
          <Path d="M0 180H320M90 260H320M0 260H40V180M200 0V320M200 20H280V180M260 260V180" strokeWidth={6} />
        </G>
      </Pattern>
      <Rect {...size} fill="url(#streets)" />
    </>
  );
}

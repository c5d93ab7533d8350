import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

/** An F drawn as a route from a pickup ring to a drop-off square. */
export function LogoMark({ size = 56 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Fleetbook" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.brand} />
        <G fill="none" stroke={colors.onBrand} strokeWidth={8}>
          <Path d="M36 62V42a13 13 0 0 1 13-13h12" />
          <Path d="M36 49h21" strokeLinecap="round" />
          <Circle cx={36} cy={70} r={7.5} strokeWidth={6} />
        </G>
        <Rect x={57} y={20} width={18} height={18} rx={4} fill={colors.onBrand} />
      </Svg>
    </View>
  );
}

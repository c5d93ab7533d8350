import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import type { EdgePadding } from '../../ports/map';
import { useTheme } from '../theme';

/** A pin whose tip marks the centre of the map area inside `edgePadding`. */
export function CenterPin({ edgePadding }: { edgePadding: EdgePadding }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.area, edgePadding]}>
      <Svg width={40} height={100} viewBox="-20 -50 40 100">
        <Ellipse rx={7} ry={3} fill={colors.text} opacity={0.25} />
        <Path
          d="M0 0C-5-8-16-18-16-30a16 16 0 0 1 32 0C16-18 5-8 0 0z"
          fill={colors.brand}
          stroke={colors.onBrand}
          strokeWidth={2.5}
        />
        <Circle cy={-30} r={5.5} fill={colors.onBrand} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});

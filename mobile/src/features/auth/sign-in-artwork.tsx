import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { createStyles, useTheme } from '../../ui/theme';

const BORDERS =
  'M150 44l-8 22 10 20-6 26 12 22-4 30 16 18-6 34 10 44M154 164l-38 14-22-6-30 22-34-4L0 206' +
  'M170 182l44 6 26 20 40-4 30 18 48-6M300 30l8 34 22 14-4 30 32 22';
const COAST = 'M0 0h358v18c-30 2-44 20-74 16s-44-12-70-2-42 18-70 12-38-8-62 4S30 70 0 62z';

/** A truck between its pickup and drop-off, as the app's maps draw it. It fills the height that is left. */
export function SignInArtwork(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 358 260"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={COAST} fill={colors.accentTint} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={BORDERS} stroke={colors.divider} strokeWidth={1.5} />
          <Path d="M54 158l40-6 34 10 40-22 38-10" stroke={colors.accent} strokeWidth={5} />
          <Path d="M206 130l100-28" stroke={colors.text} strokeWidth={3.5} strokeDasharray="0.5 9" />
        </G>
        <Circle cx={54} cy={158} r={8} fill={colors.surface} stroke={colors.text} strokeWidth={5} />
        <Rect x={297} y={93} width={18} height={18} rx={4} fill={colors.text} />
        <Circle cx={206} cy={130} r={36} fill={colors.liveMarker} opacity={0.16} />
        <Circle cx={206} cy={130} r={22} fill={colors.liveMarker} stroke={colors.onBrand} strokeWidth={3.5} />
        <Path
          d="M217 127l-16 13 1.5-9-6-7z"
          fill={colors.onBrand}
          stroke={colors.onBrand}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 104,
    maxHeight: 300,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));

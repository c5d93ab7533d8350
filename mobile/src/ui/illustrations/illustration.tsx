import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '../theme';
import { DRAWINGS } from './drawings';

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({
  name,
  width = 200,
}: {
  name: IllustrationName;
  width?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.6} viewBox="0 0 200 120">
        <Ellipse cx={100} cy={60} rx={92} ry={56} fill={colors.accentTint} />
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path d="M4 100h194" stroke={colors.inputBorder} strokeWidth={2} strokeDasharray="2 8" />
          <G stroke={colors.text} strokeWidth={2.5} fill={colors.surface}>
            {DRAWINGS[name](colors)}
          </G>
        </G>
      </Svg>
    </View>
  );
}

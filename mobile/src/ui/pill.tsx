import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles, useTheme, type Tone } from './theme';

interface PillProps {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'neutral' }: PillProps): ReactElement {
  const styles = useStyles();
  const { textColors, tintColors } = useTheme();
  // The outer row keeps the pill at its own width in a column and lets the parent align it.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tintColors[tone] }]}>
        <View style={[styles.dot, { backgroundColor: textColors[tone] }]} />
        <Text variant="pill" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A label above a map. It has a dot when `tone` is given. */
export function FloatingPill({ label, tone }: PillProps): ReactElement {
  const styles = useStyles();
  const { textColors } = useTheme();
  return (
    <View style={[styles.pill, styles.floating]}>
      {tone && <View style={[styles.dot, styles.largeDot, { backgroundColor: textColors[tone] }]} />}
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
  floating: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  largeDot: { width: 8, height: 8 },
}));

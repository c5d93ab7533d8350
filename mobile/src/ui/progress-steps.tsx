import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles, useTheme, type Tone } from './theme';

interface ProgressStepsProps {
  /** The name of each step, in order. */
  steps: readonly string[];
  completedCount: number;
  /** Prints each step's name under its bar. */
  hasLabels?: boolean;
  tone?: Tone;
}

export function ProgressSteps({
  steps,
  completedCount,
  hasLabels = false,
  tone = 'accent',
}: ProgressStepsProps): ReactElement {
  const styles = useStyles();
  const completedColor = useTheme().textColors[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={completedCount}
      aria-valuetext={`${completedCount} of ${steps.length} steps done`}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index < completedCount && { backgroundColor: completedColor }]} />
          {hasLabels && (
            <Text
              variant="small"
              tone={index < completedCount ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.3}
            >
              {step}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs, paddingVertical: 2 },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.divider },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles } from './theme';
import { RadioTouchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioTouchable
            key={option.value}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="captionStrong" tone={isSelected ? 'primary' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </RadioTouchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, scheme, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: scheme === 'light' ? colors.divider : colors.surface,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm, borderRadius: radii.button - 3 },
  selectedSegment: { backgroundColor: scheme === 'light' ? colors.surface : colors.divider },
}));

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from './text';
import { createStyles } from './theme';
import { Touchable } from './touchable';

interface ChipOption<Value extends string> {
  value: Value;
  label: string;
  /** Shown after the label when above zero. */
  count?: number | undefined;
}

export interface ChipsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice whose chips wrap onto further lines. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="captionStrong" tone={isSelected ? 'inverse' : 'primary'}>
                {option.count ? `${option.label} ${option.count}` : option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One scrolling line of chips. Its parent must have the page margin, over which it extends. */
export function FilterChips<Value extends string>(props: ChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <Chips {...props} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  scrollContent: { paddingHorizontal: spacing.page },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));

import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Text } from './text';
import { createStyles } from './theme';
import { RadioTouchable } from './touchable';

/** The page and card margins on both sides of the line. */
const SELECTED_CHIP_MARGIN = 64;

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
  onSelectedLayout,
}: ChipsProps<Value> & { onSelectedLayout?: (layout: LayoutRectangle) => void }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioTouchable
            key={option.value}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={(event) => isSelected && onSelectedLayout?.(event.nativeEvent.layout)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="captionStrong" tone={isSelected ? 'inverse' : 'primary'}>
                {option.count ? `${option.label} ${option.count}` : option.label}
              </Text>
            </View>
          </RadioTouchable>
        );
      })}
    </View>
  );
}

/** One scrolling line of chips. Its parent must have the page margin, over which it extends. */
export function FilterChips<Value extends string>(props: ChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function revealChip({ x, width }: LayoutRectangle): void {
    const overflow = x + width + SELECTED_CHIP_MARGIN - windowWidth;
    if (overflow > 0) {
      scrollViewRef.current?.scrollTo({ x: overflow, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <Chips {...props} onSelectedLayout={revealChip} />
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

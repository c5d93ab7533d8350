import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useTheme, type TextTone } from './theme';
import { typography } from './tokens';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for money and times. */
  tabular?: boolean;
}

const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.3;

// Display sizes are already large: at 200% one amount or word would not fit on a 320 pt line.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  amount: 1.15,
  title: 1.2,
  price: 1.4,
  heading: 1.7,
  driverButton: 1.7,
};

function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE;
}

/** Returns the height of one line at the phone's text size, to centre an icon on it. */
export function useLineHeight(variant: TextVariant): number {
  return typography[variant].lineHeight * Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
}

/** Whether the phone's text is so large that it needs the width of an avatar or icon beside it. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = useTheme().textColors[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color, textAlign: align },
        styles.text,
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

/** Text that a screen reader lists as a heading. */
export function Heading({ variant = 'heading', ...textProps }: TextProps): ReactElement {
  return <Text role="heading" variant={variant} {...textProps} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});

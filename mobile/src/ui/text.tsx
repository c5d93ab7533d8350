import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type TextTone } from './theme';
import { typography } from './tokens';

export type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for money and times. */
  tabular?: boolean;
}

// Display sizes are already large: at 200% one amount or word would not fit on a 320 pt line.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  amount: 1.15,
  title: 1.4,
  price: 1.5,
  heading: 1.7,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? 2}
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

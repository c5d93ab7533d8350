import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { typography } from './tokens';

export interface InputProps extends TextInputProps {
  /** Names the input for screen readers. */
  label: string;
  icon?: LucideIcon;
  /** A unit after the text, such as "kg". */
  suffix?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The outlined text box, without a visible label or a form binding. */
export function Input({
  label,
  icon,
  suffix,
  trailing,
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        inputProps.editable === false && styles.disabled,
      ]}
    >
      {icon && <Icon icon={icon} size={18} tone="secondary" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {suffix !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing}
    </View>
  );
}

export const useInputStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the text.
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.divider, backgroundColor: colors.surfaceMuted },
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
}));

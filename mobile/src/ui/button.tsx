import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './icon';
import { Column, ColumnGrid } from './layout';
import { Spinner } from './spinner';
import { Text } from './text';
import { createStyles, type TextTone } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText' | 'driver';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** 54, 48 or 44 pt high. The driver variant is always 72 pt. */
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and shows why. */
  disabledReason?: string | undefined;
  /** Replaces `label` for screen readers when several buttons share it, such as "Book Nordtrans". */
  accessibilityLabel?: string;
}

const TEXT_TONE_BY_VARIANT: Record<ButtonVariant, TextTone> = {
  primary: 'inverse',
  secondary: 'primary',
  danger: 'danger',
  text: 'accent',
  dangerText: 'danger',
  driver: 'onBrand',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isUnavailable = isDisabled || disabledReason !== undefined;
  const isFilled = variant !== 'text' && variant !== 'dangerText';
  const tone = isUnavailable ? 'secondary' : TEXT_TONE_BY_VARIANT[variant];

  return (
    <Column gap="sm">
      {disabledReason !== undefined && <DisabledReason text={disabledReason} />}
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[
          styles.button,
          styles[size],
          styles[variant],
          isUnavailable && isFilled && styles.secondary,
          isUnavailable && styles.unavailable,
        ]}
      >
        {isLoading ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} />}
        <Text variant={variant === 'driver' ? 'driverButton' : 'bodyStrong'} tone={tone} align="center">
          {label}
        </Text>
      </Touchable>
    </Column>
  );
}

function DisabledReason({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" tone="secondary" align="center">
      {text}
    </Text>
  );
}

interface ButtonRowProps {
  children: ReactNode;
  /** By default the second button, the primary one, is wider. */
  hasEqualWidths?: boolean;
  /** Shown once above buttons that are `isDisabled` for the same reason. */
  disabledReason?: string | undefined;
}

export function ButtonRow({
  children,
  hasEqualWidths = false,
  disabledReason,
}: ButtonRowProps): ReactElement {
  return (
    <Column gap="sm">
      {disabledReason !== undefined && <DisabledReason text={disabledReason} />}
      <ColumnGrid minColumnWidth={hasEqualWidths ? 124 : 98} weights={hasEqualWidths ? [1, 1] : [1, 1.5]}>
        {children}
      </ColumnGrid>
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.button },
  medium: { minHeight: sizes.input },
  small: {
    minHeight: sizes.touchTarget,
    minWidth: 88,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.dangerTint },
  text: { minHeight: sizes.touchTarget },
  dangerText: { minHeight: sizes.touchTarget },
  driver: { minHeight: sizes.driverButton, borderRadius: radii.card, backgroundColor: colors.brand },
  unavailable: { opacity: 0.8 },
}));

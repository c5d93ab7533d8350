import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Column, SplitRow } from './layout';
import { Text, useIsTextLarge } from './text';
import { createStyles, type TextTone } from './theme';
import { Touchable } from './touchable';

export interface RowContentProps {
  title: string;
  titleTone?: TextTone;
  subtitle?: string | undefined;
  subtitleTone?: TextTone;
  /** A plain icon before the text. Use `leading` for an Avatar or IconBadge, which large text hides. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string | undefined;
  valueTone?: TextTone;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function RowContent({
  title,
  titleTone = 'primary',
  subtitle,
  subtitleTone = 'secondary',
  icon,
  leading,
  value,
  valueTone = 'secondary',
  children,
}: RowContentProps): ReactElement {
  const styles = useRowStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <>
      {icon ? (
        <Icon icon={icon} tone={titleTone === 'primary' ? 'secondary' : titleTone} />
      ) : (
        !isTextLarge && leading
      )}
      <SplitRow fill>
        <Column gap="none" style={[styles.text, isTextLarge && styles.largeText]}>
          <Text variant={leading ? 'bodyStrong' : 'bodyMedium'} tone={titleTone}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone={subtitleTone}>
              {subtitle}
            </Text>
          )}
          {children}
        </Column>
        {value !== undefined && (
          <Text variant={valueTone === 'secondary' ? 'caption' : 'captionStrong'} tone={valueTone}>
            {value}
          </Text>
        )}
      </SplitRow>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron. In a pressable row it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Set it to false for a row that performs an action instead of opening a screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  trailing,
  onPress,
  hasChevron = true,
  isDisabled = false,
  accessibilityLabel,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useRowStyles();

  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        <RowContent {...contentProps} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <RowContent {...contentProps} />
      {trailing ?? (hasChevron && <Icon icon={ChevronRight} size={18} tone="secondary" />)}
    </Touchable>
  );
}

export const useRowStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  largeText: { flexBasis: '100%' },
  disabled: { opacity: 0.55 },
}));

import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow, type RowContentProps } from './list-row';
import { useTheme } from './theme';

export interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Replaces `title` for screen readers when several switches share it. */
  accessibilityLabel?: string;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  accessibilityLabel,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...contentProps}
      trailing={
        <Switch
          // Switch does not translate `aria-label` for the native control.
          accessibilityLabel={accessibilityLabel ?? contentProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={10}
          trackColor={{ false: colors.inputBorder, true: colors.brand }}
          thumbColor={colors.onBrand}
        />
      }
    />
  );
}

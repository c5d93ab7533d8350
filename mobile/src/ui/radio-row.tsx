import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RowContent, useRowStyles, type RowContentProps } from './list-row';
import { createStyles } from './theme';
import { RadioTouchable } from './touchable';

export function RadioGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {children}
    </View>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
}

export function RadioRow({
  isSelected,
  onSelect,
  isDisabled = false,
  ...contentProps
}: RadioRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  return (
    <RadioTouchable
      isSelected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={[rowStyles.row, isDisabled && rowStyles.disabled]}
    >
      <RowContent {...contentProps} />
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
    </RadioTouchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  radio: { width: 24, height: 24, borderRadius: 12, borderWidth: 2, borderColor: colors.inputBorder },
  selectedRadio: { borderWidth: 7, borderColor: colors.text },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../icon';
import { useInputStyles } from '../input';
import { Text } from '../text';
import { spacing } from '../tokens';
import { Touchable } from '../touchable';
import { FieldFrame, type FieldLabelProps } from './field-frame';
import { useFieldFeedback } from './form-context';

export interface PickerOptions extends FieldLabelProps {
  placeholder?: string;
  isDisabled?: boolean;
}

interface PickerFieldProps extends PickerOptions {
  /** The chosen value in the user's words; undefined shows the placeholder. */
  valueText: string | undefined;
  icon?: LucideIcon;
  onPress: () => void;
  /** Replaces the form's message for this field, and is shown at once. */
  error?: string | undefined;
}

/** A field that looks like an input and opens a picker. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  onPress,
  isDisabled = false,
  error,
  ...labelProps
}: PickerFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const feedback = useFieldFeedback();
  const message = error ?? feedback.error;

  return (
    <FieldFrame {...labelProps} error={message} submissionNumber={feedback.submissionNumber}>
      <Touchable
        aria-label={`${labelProps.accessibilityLabel ?? labelProps.label}, ${valueText ?? placeholder}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          inputStyles.box,
          message !== undefined && inputStyles.invalid,
          isDisabled && inputStyles.disabled,
        ]}
      >
        <Text variant="input" tone={valueText === undefined ? 'secondary' : 'primary'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        {icon && <Icon icon={icon} size={18} tone="secondary" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });

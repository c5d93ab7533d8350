import type { ReactElement } from 'react';

import { Input, type InputProps } from '../input';
import { FieldFrame, type FieldLabelProps } from './field-frame';
import { useFieldContext, useFieldFeedback } from './form-context';

export interface TextFieldProps
  extends FieldLabelProps, Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'isInvalid'> {
  /** Rewrites the text as it is typed, such as to group a card number's digits. */
  transformText?: (text: string) => string;
}

export function TextField({
  label,
  hint,
  isLabelHidden,
  accessibilityLabel = label,
  transformText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const field = useFieldContext<string>();
  const feedback = useFieldFeedback();
  return (
    <FieldFrame label={label} hint={hint} isLabelHidden={isLabelHidden} {...feedback}>
      <Input
        label={accessibilityLabel}
        value={field.state.value}
        onChangeText={(text) => field.handleChange(transformText ? transformText(text) : text)}
        onBlur={field.handleBlur}
        isInvalid={feedback.error !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}

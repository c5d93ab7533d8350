import { useState, type ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { getNumberFormat } from '../format/intl-cache';
import { isDecimalString, parseNumber, ungroupEditedText, type NumberKind } from '../format/parse-number';
import { Input } from '../input';
import { FieldFrame } from './field-frame';
import { useFieldContext, useFieldFeedback } from './form-context';
import type { TextFieldProps } from './text-field';

const MAX_TEXT_LENGTH = 20;

interface NumberFieldProps extends Omit<TextFieldProps, 'transformText'> {
  kind: NumberKind;
  /** Pads the formatted value: 2 shows a price of 1.5 as 1.50. */
  minimumFractionDigits?: number;
}

/** Its form value is a decimal string such as "1.50", "" when empty, or the typed text when that is not a number. */
export function NumberField({
  kind,
  minimumFractionDigits = 0,
  label,
  hint,
  isLabelHidden,
  accessibilityLabel = label,
  ...inputProps
}: NumberFieldProps): ReactElement {
  const { locale } = useDependencies().localization;
  const field = useFieldContext<string>();
  const { error, submissionNumber } = useFieldFeedback();
  const [typedText, setTypedText] = useState<string | null>(null);

  const { value } = field.state;
  const isNumber = isDecimalString(value);
  const numberFormat = getNumberFormat(locale, { minimumFractionDigits, maximumFractionDigits: 10 });
  const formattedText = isNumber ? numberFormat.format(Number(value)) : value;
  const exampleText = numberFormat.format(kind === 'integer' ? 120 : 12.5);
  const message = error && !isNumber && value !== '' ? `Enter a number, such as ${exampleText}` : error;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      isLabelHidden={isLabelHidden}
      error={message}
      submissionNumber={submissionNumber}
    >
      <Input
        label={accessibilityLabel}
        inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        value={typedText ?? formattedText}
        onChangeText={(editedText) => {
          const text =
            typedText === null && isNumber
              ? ungroupEditedText(editedText, formattedText, locale)
              : editedText;
          setTypedText(text);
          field.handleChange(parseNumber(text, kind, locale) ?? text.trim());
        }}
        onBlur={() => {
          setTypedText(null);
          field.handleBlur();
        }}
        isInvalid={message !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}

import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, ButtonRow, type ButtonProps } from '../button';
import { Column } from '../layout';
import { Notice } from '../notice';
import { useFormContext, type SubmitIntent } from './form-context';
import type { FormError } from './form-errors';

export function clearServerErrors(form: AnyFormApi): void {
  form.setErrorMap({ onServer: { form: undefined, fields: {} } });
}

/** Submits `form` unless a submission is in progress. Use it for a keyboard's return key. */
export function submitForm(form: AnyFormApi, intent: SubmitIntent = 'primary'): void {
  if (form.state.isSubmitting) {
    return;
  }
  Keyboard.dismiss();
  // A refusal would otherwise block the retry of unchanged values.
  clearServerErrors(form);
  void form.handleSubmit(intent);
}

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  /** Adds a second button, such as "Save draft", that submits with the intent `secondary`. */
  secondaryLabel?: string;
}

/** The form's primary action, under any error that belongs to no field. */
export function SubmitButton({
  secondaryLabel,
  disabledReason,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const formError = useStore(form.store, (state): FormError | undefined => state.errors[0]);
  const [lastIntent, setLastIntent] = useState<SubmitIntent>('primary');

  function getSubmitProps(intent: SubmitIntent): Pick<ButtonProps, 'onPress' | 'isLoading' | 'isDisabled'> {
    return {
      isLoading: isSubmitting && lastIntent === intent,
      isDisabled:
        buttonProps.isDisabled || disabledReason !== undefined || (isSubmitting && lastIntent !== intent),
      onPress: () => {
        setLastIntent(intent);
        submitForm(form, intent);
      },
    };
  }

  return (
    <Column gap="sm">
      {formError !== undefined && <Notice tone="danger" title={formError.title} text={formError.message} />}
      <ButtonRow disabledReason={disabledReason}>
        {secondaryLabel !== undefined && (
          <Button label={secondaryLabel} variant="secondary" {...getSubmitProps('secondary')} />
        )}
        <Button {...buttonProps} {...getSubmitProps('primary')} />
      </ButtonRow>
    </Column>
  );
}

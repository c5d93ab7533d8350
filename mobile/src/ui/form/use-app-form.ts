import { createFormHook, revalidateLogic, type AnyFormApi, type FormValidateFn } from '@tanstack/react-form';
import type { z } from 'zod';

import { ChipsField, SwitchField } from './choice-fields';
import { DateField, DateTimeField } from './date-fields';
import { DiscardWarning } from './discard-warning';
import { CustomField } from './field-frame';
import { fieldContext, formContext, type SubmitIntent } from './form-context';
import { assignErrors, listSchemaErrors, listServerErrors, type FormError } from './form-errors';
import { NumberField } from './number-field';
import { PickerField } from './picker-field';
import { SelectField } from './select-field';
import { SubmitButton } from './submit-button';
import { TextField } from './text-field';

const { useAppForm: useBoundForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    ChipsField,
    CustomField,
    DateField,
    DateTimeField,
    NumberField,
    PickerField,
    SelectField,
    SwitchField,
    TextField,
  },
  formComponents: { DiscardWarning, SubmitButton },
});

export { withFieldGroup };

/** The result of `useAppForm`. Of TanStack Form's ten validator slots, it uses only `onDynamic`. */
// prettier-ignore
export type AppForm<Values> = ReturnType<
  typeof useBoundForm<
    Values, undefined, undefined, undefined, undefined, undefined, undefined, undefined,
    FormValidateFn<Values>, undefined, undefined, SubmitIntent
  >
>;

interface AppFormOptions<Values, Input> {
  defaultValues: Values;
  /** The input schema that the server also validates with. Its messages appear under the fields. */
  schema: z.ZodType<Input>;
  /** Converts the form's values to the schema's shape. By default they are passed unchanged. */
  toInput?: (values: Values) => unknown;
  /** Names the field for an input path that differs from it, such as `{ 'pickup.lat': 'pickup.place' }`. */
  fieldNameByPath?: Record<string, string>;
  /** Receives the parsed input. If it rejects, the values stay and the error is shown. */
  onSubmit: (input: Input, intent: SubmitIntent) => Promise<unknown>;
  /** Words a rejection without `fieldErrors`. Return undefined when the screen shows the error itself. */
  describeError: (error: unknown) => FormError | undefined;
}

function markFieldsSaved(form: AnyFormApi): void {
  for (const fieldName of Object.keys(form.state.fieldMeta)) {
    form.setFieldMeta(fieldName, (meta) => ({ ...meta, isDirty: false }));
  }
}

/** A form whose values go through `toInput` and `schema` to `onSubmit`. Errors appear from the first submission on. */
export function useAppForm<Values, Input>({
  defaultValues,
  schema,
  toInput = (values) => values,
  fieldNameByPath = {},
  onSubmit,
  describeError,
}: AppFormOptions<Values, Input>): AppForm<Values> {
  const validateValues: FormValidateFn<Values> = ({ value, formApi }) => {
    const { error } = schema.safeParse(toInput(value));
    return error && assignErrors(formApi, listSchemaErrors(error), fieldNameByPath);
  };

  function showRejection(form: AnyFormApi, error: unknown): void {
    const pathErrors = listServerErrors(error);
    form.setErrorMap({
      onServer:
        pathErrors.length > 0
          ? assignErrors(form, pathErrors, fieldNameByPath)
          : { form: describeError(error), fields: {} },
    });
  }

  return useBoundForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validateValues },
    // TanStack Form infers the type of the submit argument from this default, so it is widened from the literal.
    onSubmitMeta: 'primary' as SubmitIntent,
    onSubmit: async ({ value, formApi, meta: intent }) => {
      try {
        await onSubmit(schema.parse(toInput(value)), intent);
        markFieldsSaved(formApi);
      } catch (error) {
        showRejection(formApi, error);
      }
    },
  });
}

import { createFormHookContexts, useStore } from '@tanstack/react-form';

export const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

/** Which of a SubmitButton's two buttons was pressed. */
export type SubmitIntent = 'primary' | 'secondary';

export interface FieldFeedback {
  error: string | undefined;
  /** Changes whenever a submission finishes, and is 0 during one. */
  submissionNumber: number;
}

export function findErrorMessage(errors: readonly unknown[]): string | undefined {
  return errors.find((error) => typeof error === 'string');
}

export function useFieldFeedback(): FieldFeedback {
  const field = useFieldContext();
  const error = useStore(field.store, (state) => findErrorMessage(state.meta.errors));
  const submissionNumber = useStore(field.form.store, (state) =>
    state.isSubmitting ? 0 : state.submissionAttempts,
  );
  return { error, submissionNumber };
}

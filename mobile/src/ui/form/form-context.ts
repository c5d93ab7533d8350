import { createFormHookContexts, useStore } from '@tanstack/react-form';

export const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

/** Which of a SubmitButton's two buttons was pressed. */
export type SubmitIntent = 'primary' | 'secondary';

export interface FieldFeedback {
  error: string | undefined;
  /** Changes whenever a submission finishes, and is 0 during one. */
  submissionNumber: number;
}

export function useFieldFeedback(): FieldFeedback {
  const field = useFieldContext();
  const error = useStore(field.store, (state): string | undefined => state.meta.errors[0]);
  const submissionNumber = useStore(field.form.store, (state) =>
    state.isSubmitting ? 0 : state.submissionAttempts,
  );
  return { error, submissionNumber };
}

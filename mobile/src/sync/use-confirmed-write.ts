import type { UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../ports/dependencies';
import type { ConfirmOptions } from '../ports/dialogs';
import { describeError } from './describe-error';

/**
 * Returns a function that asks, writes, and reports the result. A refusal is a dialog,
 * because the refetch that follows it can remove the button.
 */
export function useConfirmedWrite<Result>(
  mutation: UseMutationResult<Result, Error, string>,
  question: ConfirmOptions,
  onSuccess: (result: Result) => void,
): (id: string) => Promise<void> {
  const { dialogs } = useDependencies();
  return async (id) => {
    if (!(await dialogs.confirm(question))) return;
    await mutation
      .mutateAsync(id)
      .then(onSuccess, (error: unknown) => dialogs.showAlert(describeError(error)));
  };
}

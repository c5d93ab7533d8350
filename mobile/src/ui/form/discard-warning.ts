import { useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useDependencies } from '../../ports/dependencies';
import type { ConfirmOptions } from '../../ports/dialogs';
import { useFormContext } from './form-context';

export const DISCARD_QUESTION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen is left while `isDirty`, by the back button, the swipe or Android's back. */
function useDiscardWarning(isDirty: boolean): void {
  const { dialogs } = useDependencies();
  const navigation = useNavigation();

  usePreventRemove(isDirty, ({ data }) => {
    void dialogs
      .confirm(DISCARD_QUESTION)
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}

/** Applies `useDiscardWarning` to the enclosing form. Navigation by its submit handler is not interrupted. */
export function DiscardWarning(): null {
  const form = useFormContext();
  useDiscardWarning(
    useStore(form.store, (state) => state.isDirty && !state.isDefaultValue && !state.isSubmitting),
  );
  return null;
}

import type { ReactElement } from 'react';
import { ActionSheetIOS, Alert, Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';

import type { ActionListOptions, AlertOptions, ConfirmOptions, Dialogs } from '../ports/dialogs';
import { ActionList } from '../ui/prompts/action-list';
import { createPromptStore } from '../ui/prompts/prompt-store';

export function createNativeDialogs(): Dialogs {
  // An Android alert holds at most three buttons, so there the app draws a bottom sheet.
  const { store, openPrompt } = createPromptStore<ActionListOptions, string>();

  function Host(): ReactElement | null {
    const prompt = useStore(store);
    return prompt && <ActionList {...prompt.options} onAnswer={prompt.answer} />;
  }

  return {
    Host,
    showAlert,
    confirm: showConfirmation,
    async chooseAction(options) {
      Keyboard.dismiss();
      const value = await (Platform.OS === 'ios' ? showActionSheet(options) : openPrompt(options));
      return options.actions.find((action) => action.value === value)?.value ?? null;
    },
  };
}

function showAlert({ title, message }: AlertOptions): Promise<void> {
  return new Promise((resolve) => {
    Alert.alert(title, message, [{ text: 'OK', onPress: () => resolve() }], {
      cancelable: true,
      onDismiss: resolve,
    });
  });
}

function showConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

function showActionSheet({ title, actions }: ActionListOptions): Promise<string | null> {
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        // "Cancel" would be ambiguous under an action such as "Cancel delivery".
        options: [...actions.map(({ label }) => label), 'Close'],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap(({ isDestructive }, index) => (isDestructive ? [index] : [])),
      },
      (index) => resolve(actions[index]?.value ?? null),
    );
  });
}

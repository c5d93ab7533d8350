import type { Dialogs } from '@fleetbook/mobile/src/ports/dialogs';
import { createPromptStore } from '@fleetbook/mobile/src/ui/prompts/prompt-store';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DialogView, type FakeDialog } from './dialog-view';

/** `Host` renders the open dialog with the test id `dialog` and one button per action. */
export interface FakeDialogs extends Dialogs {
  getOpenDialog: () => FakeDialog | null;
  /** Presses the open dialog's button with this label, without a rendered host. */
  pressButton: (label: string) => void;
}

export function createFakeDialogs(): FakeDialogs {
  const { store, openPrompt } = createPromptStore<FakeDialog, string>();

  function Host(): ReactElement | null {
    const prompt = useStore(store);
    return prompt && <DialogView dialog={prompt.options} onAnswer={prompt.answer} />;
  }

  return {
    Host,
    async showAlert(options) {
      await openPrompt({ ...options, type: 'alert', actions: [], cancelLabel: 'OK' });
    },
    async confirm({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
      const actions = [{ value: 'confirm', label: confirmLabel, isDestructive }];
      return (await openPrompt({ type: 'alert', title, message, actions, cancelLabel })) !== null;
    },
    async chooseAction({ title, actions }) {
      const value = await openPrompt({ type: 'actionList', title, actions, cancelLabel: 'Close' });
      return actions.find((action) => action.value === value)?.value ?? null;
    },
    getOpenDialog: () => store.getState()?.options ?? null,
    pressButton(label) {
      const prompt = store.getState();
      if (label === prompt?.options.cancelLabel) return prompt.answer(null);
      const action = prompt?.options.actions.find((candidate) => candidate.label === label);
      if (!prompt || !action) throw new Error(`No open dialog has a button labelled "${label}"`);
      prompt.answer(action.value);
    },
  };
}

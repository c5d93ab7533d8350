import { Keyboard } from 'react-native';
import type { StoreApi } from 'zustand';

import type { DatePicker, DatePickerOptions } from '../../ports/date-picker';
import { createPromptStore, type Prompt } from './prompt-store';

export type DatePrompt = Prompt<DatePickerOptions & { hasTime: boolean }, string>;

interface DatePrompts extends Omit<DatePicker, 'Host'> {
  store: StoreApi<DatePrompt | null>;
}

/** The functions of a date picker whose host component renders the prompt in `store`. */
export function createDatePrompts(): DatePrompts {
  const { store, openPrompt } = createPromptStore<DatePrompt['options'], string>();

  function pickValue(options: DatePrompt['options']): Promise<string | null> {
    Keyboard.dismiss();
    return openPrompt(options);
  }

  return {
    store,
    pickDate: (options) => pickValue({ ...options, hasTime: false }),
    pickDateTime: (options) => pickValue({ ...options, hasTime: true }),
  };
}

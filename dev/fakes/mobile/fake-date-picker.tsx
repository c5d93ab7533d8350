import type { DatePicker, DatePickerOptions } from '@fleetbook/mobile/src/ports/date-picker';
import { createPromptStore } from '@fleetbook/mobile/src/ui/prompts/prompt-store';

export interface DatePickerRequest extends DatePickerOptions {
  hasTime: boolean;
}

export interface FakeDatePicker extends DatePicker {
  getOpenRequest: () => DatePickerRequest | null;
  /** Closes the open picker with YYYY-MM-DD or YYYY-MM-DDTHH:mm, or cancels it with null. */
  pickValue: (value: string | null) => void;
}

export function createFakeDatePicker(): FakeDatePicker {
  const { store, openPrompt } = createPromptStore<DatePickerRequest, string>();

  return {
    Host: () => null,
    pickDate: (options) => openPrompt({ ...options, hasTime: false }),
    pickDateTime: (options) => openPrompt({ ...options, hasTime: true }),
    getOpenRequest: () => store.getState()?.options ?? null,
    pickValue(value) {
      const prompt = store.getState();
      if (prompt === null) throw new Error(`Cannot pick ${value}: no date picker is open`);
      prompt.answer(value);
    },
  };
}

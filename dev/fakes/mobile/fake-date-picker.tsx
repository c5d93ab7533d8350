import type { DatePicker } from '@fleetbook/mobile/src/ports/date-picker';
import { createDatePrompts } from '@fleetbook/mobile/src/ui/prompts/date-prompts';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DatePickerView } from './date-picker-view';

/** `Host` renders a calendar with a "Date" field (YYYY-MM-DD), a "Time" field (HH:mm) and a "Done" button. */
export interface FakeDatePicker extends DatePicker {
  /** Closes the open picker with YYYY-MM-DD or YYYY-MM-DDTHH:mm, or cancels it with null. */
  pickValue: (value: string | null) => void;
}

export function createFakeDatePicker(): FakeDatePicker {
  const { store, pickDate, pickDateTime } = createDatePrompts();

  function Host(): ReactElement | null {
    const prompt = useStore(store);
    return prompt && <DatePickerView key={prompt.id} prompt={prompt} />;
  }

  return {
    Host,
    pickDate,
    pickDateTime,
    pickValue(value) {
      const prompt = store.getState();
      if (prompt === null) throw new Error(`Cannot pick ${value}: no date picker is open`);
      prompt.answer(value);
    },
  };
}

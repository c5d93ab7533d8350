import type { ComponentType } from 'react';

export interface DatePickerOptions {
  title: string;
  /** In the same format as the result. */
  initialValue: string;
  /** First selectable day, YYYY-MM-DD. */
  minimumDate?: string;
  /** Last selectable day, YYYY-MM-DD. */
  maximumDate?: string;
}

/** Picks wall-clock values without a time zone. Both functions resolve with null on cancel. */
export interface DatePicker {
  /** Resolves with YYYY-MM-DD. */
  pickDate: (options: DatePickerOptions) => Promise<string | null>;
  /** Resolves with YYYY-MM-DDTHH:mm. */
  pickDateTime: (options: DatePickerOptions) => Promise<string | null>;
  /** The root layout renders this once, after the navigator. */
  Host: ComponentType;
}

import type { ComponentType } from 'react';

export interface AlertOptions {
  title: string;
  message?: string;
}

export interface ConfirmOptions extends AlertOptions {
  /** Names the result, such as "Delete draft". */
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ActionListOptions<Value extends string = string> {
  title?: string;
  actions: readonly { value: Value; label: string; isDestructive?: boolean }[];
}

/** The system's modal dialogs. */
export interface Dialogs {
  /** Resolves when the user closes the message. */
  showAlert: (options: AlertOptions) => Promise<void>;
  /** Resolves with false when the user cancels or dismisses the dialog. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves with the chosen action's value, or null on cancel. */
  chooseAction: <Value extends string>(options: ActionListOptions<Value>) => Promise<Value | null>;
  /** The root layout renders this once, after the navigator. */
  Host: ComponentType;
}

import { createStore, type StoreApi } from 'zustand';

export interface Prompt<Options, Answer> {
  id: number;
  options: Options;
  /** Closes the prompt; null means cancelled. */
  answer: (answer: Answer | null) => void;
}

interface PromptStore<Options, Answer> {
  store: StoreApi<Prompt<Options, Answer> | null>;
  /** Cancels the prompt that is open, if any. */
  openPrompt: (options: Options) => Promise<Answer | null>;
}

/** Connects a promise-based API to the host component that renders its one open prompt. */
export function createPromptStore<Options, Answer>(): PromptStore<Options, Answer> {
  const store = createStore<Prompt<Options, Answer> | null>(() => null);
  let promptCount = 0;

  function openPrompt(options: Options): Promise<Answer | null> {
    store.getState()?.answer(null);
    const id = ++promptCount;
    return new Promise((resolve) => {
      function resolvePrompt(value: Answer | null): void {
        if (store.getState()?.id === id) store.setState(null, true);
        resolve(value);
      }
      store.setState({ id, options, answer: resolvePrompt }, true);
    });
  }

  return { store, openPrompt };
}

import type { AppLifecycle } from '@fleetbook/mobile/src/ports/app-lifecycle';

import { createListeners } from './listeners';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = createListeners<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: listeners.subscribe,
    setForeground(value) {
      isForeground = value;
      listeners.emit(value);
    },
  };
}

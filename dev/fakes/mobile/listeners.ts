import type { Unsubscribe } from '@fleetbook/mobile/src/ports/subscription';

interface Listeners<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
  isEmpty: () => boolean;
}

export function createListeners<Value>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    isEmpty: () => listeners.size === 0,
  };
}

import type { AppDependencies } from '@fleetbook/mobile/src/ports/dependencies';
import type { Network } from '@fleetbook/mobile/src/ports/network';

import { createListeners } from './listeners';

export interface FakeNetwork extends Network {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = createListeners<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: listeners.subscribe,
    setOnline(value) {
      isOnline = value;
      listeners.emit(value);
    },
  };
}

/** Fails requests while `network` is offline, and drops the response of one that was in flight. */
export function gateFetch(fetch: AppDependencies['fetch'], network: Network): AppDependencies['fetch'] {
  function assertOnline(): void {
    if (!network.isOnline()) throw new TypeError('Network request failed');
  }

  return async (url, init) => {
    assertOnline();
    const response = await fetch(url, init);
    assertOnline();
    return response;
  };
}

/** Closes sockets when `network` goes offline, and fails new ones while it is. */
export function gateWebSocket(
  BaseWebSocket: AppDependencies['WebSocket'],
  network: Network,
): AppDependencies['WebSocket'] {
  return class GatedWebSocket extends BaseWebSocket {
    constructor(url: string, protocols?: string | string[]) {
      super(url, protocols);
      const unsubscribe = network.subscribe((isOnline) => {
        if (!isOnline) this.close();
      });
      this.addEventListener('close', unsubscribe);
      // The ws package throws an "error" event that has no listener.
      this.addEventListener('error', unsubscribe);
      if (!network.isOnline()) this.close();
    }
  };
}

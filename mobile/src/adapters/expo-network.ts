import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../ports/network';

export function createExpoNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let state: NetworkState | undefined;

  // `isInternetReachable` is ignored: on Android it is false on a network that reaches only a private server.
  function isOnline(): boolean {
    return state?.isConnected !== false;
  }

  function updateState(nextState: NetworkState): void {
    const wasOnline = isOnline();
    const hasTypeChanged = state !== undefined && state.type !== nextState.type;
    state = nextState;
    // Android also emits an event for each change of signal strength.
    if (hasTypeChanged || wasOnline !== isOnline()) listeners.forEach((listener) => listener(isOnline()));
  }

  addNetworkStateListener(updateState);
  getNetworkStateAsync().then((initialState) => {
    if (state === undefined) updateState(initialState);
  }, console.warn);

  return {
    isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

import { createExpoNetwork } from '@fleetbook/mobile/src/adapters/expo-network';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true };

async function createNetwork(initialState) {
  const initialRead = Promise.resolve(initialState);
  getNetworkStateAsync.mockReturnValue(initialRead);
  const network = createExpoNetwork();
  await initialRead;
  const listener = jest.fn();
  network.subscribe(listener);
  return { network, listener, emitState: addNetworkStateListener.mock.lastCall[0] };
}

test('is offline after a start in airplane mode', async () => {
  const { network } = await createNetwork({ type: 'NONE', isConnected: false });

  expect(network.isOnline()).toBe(false);
});

test('reports a switch from Wi-Fi to cellular', async () => {
  const { listener, emitState } = await createNetwork(WIFI);

  emitState({ type: 'CELLULAR', isConnected: true });

  expect(listener.mock.calls).toEqual([[true]]);
});

test('ignores an event that changes neither the connection nor its type', async () => {
  const { listener, emitState } = await createNetwork(WIFI);

  emitState({ ...WIFI, isInternetReachable: false });

  expect(listener).not.toHaveBeenCalled();
});

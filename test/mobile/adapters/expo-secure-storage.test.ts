import { expoSecureStorage } from '@fleetbook/mobile/src/adapters/expo-secure-storage';
import { setItemAsync } from 'expo-secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('writes a value that stays readable while the phone is locked', async () => {
  await expoSecureStorage.setItem('session-token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session-token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

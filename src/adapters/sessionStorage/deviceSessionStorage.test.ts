import { setItemAsync } from 'expo-secure-store';

import { deviceSessionStorage } from './deviceSessionStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

test('a written session is readable until it is deleted', async () => {
  await deviceSessionStorage.writeSession('tokens');
  expect(await deviceSessionStorage.readSession()).toBe('tokens');

  await deviceSessionStorage.deleteSession();
  expect(await deviceSessionStorage.readSession()).toBeNull();
});

test('the session is readable in the background and excluded from device transfer', async () => {
  await deviceSessionStorage.writeSession('tokens');

  expect(setItemAsync).toHaveBeenLastCalledWith('session', 'tokens', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

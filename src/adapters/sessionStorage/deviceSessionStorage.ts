import * as SecureStore from 'expo-secure-store';

import type { SessionStorage } from './SessionStorage';

const SESSION_KEY = 'session';

/** The background task reads the tokens while the screen is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSessionStorage: SessionStorage = {
  readSession: () => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  writeSession: (value) => SecureStore.setItemAsync(SESSION_KEY, value, OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};

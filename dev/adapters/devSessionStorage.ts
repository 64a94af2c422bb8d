import type { SessionStorage } from '@/adapters/sessionStorage/SessionStorage';

const SESSION_KEY = 'onglai.session';

/** A browser has no keychain, so the preview keeps its tokens unencrypted. */
export const devSessionStorage: SessionStorage = {
  readSession: async () => localStorage.getItem(SESSION_KEY),
  writeSession: async (value) => localStorage.setItem(SESSION_KEY, value),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
};

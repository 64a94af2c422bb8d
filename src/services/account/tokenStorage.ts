import * as z from 'zod';

import type { SessionStorage } from '@/adapters/sessionStorage/SessionStorage';
import { parseStoredJson } from '@/db/storedJson';

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

type Tokens = z.infer<typeof tokensSchema>;

export interface TokenStorage {
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

/** Caches the tokens in memory, because every request needs them and decryption is slow. */
export function createTokenStorage(storage: SessionStorage): TokenStorage {
  let cachedTokens: Tokens | null = null;

  return {
    async readTokens() {
      if (!cachedTokens) {
        const json = await storage.readSession();
        cachedTokens ??= json === null ? null : parseStoredJson(json, tokensSchema);
      }
      return cachedTokens;
    },
    async writeTokens({ accessToken, refreshToken }) {
      await storage.writeSession(JSON.stringify({ accessToken, refreshToken }));
      cachedTokens = { accessToken, refreshToken };
    },
    async deleteTokens() {
      await storage.deleteSession();
      cachedTokens = null;
    },
  };
}

import { isUnauthorizedError } from '@/api/accountRequests';
import { refreshSession, type Session } from '@/api/generated';
import type { AccessTokenSource } from '@/api/sessionInterceptors';

import type { SessionContext } from './accountContext';
import { expireSession } from './authentication';

export function createAccessTokenSource(context: SessionContext): AccessTokenSource {
  const { accountStore, apiClient } = context;
  let runningRefresh: Promise<string | null> | null = null;

  /** Resolves to `null` when the server refuses `refreshToken`. */
  async function requestSession(refreshToken: string): Promise<Session | null> {
    try {
      return (await refreshSession({ client: apiClient, auth: refreshToken })).data;
    } catch (error) {
      if (isUnauthorizedError(error)) {
        return null;
      }
      throw error;
    }
  }

  async function refreshTokens(staleToken: string): Promise<string | null> {
    const { account } = accountStore.getState();
    const tokens = await context.readTokens();
    if (!account || !tokens) {
      return null;
    }
    if (tokens.accessToken !== staleToken) {
      return tokens.accessToken;
    }

    const session = await requestSession(tokens.refreshToken);
    if (accountStore.getState().account !== account) {
      return null;
    }
    await (session ? context.writeTokens(session) : expireSession(context));
    return session?.accessToken ?? null;
  }

  return {
    async getAccessToken() {
      if (!accountStore.getState().account) {
        return null;
      }
      // A locked keychain must not block requests for public content.
      const tokens = await context.readTokens().catch(() => null);
      return tokens?.accessToken ?? null;
    },
    renewAccessToken(staleToken) {
      runningRefresh ??= refreshTokens(staleToken).finally(() => {
        runningRefresh = null;
      });
      return runningRefresh;
    },
  };
}

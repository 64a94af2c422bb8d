import {
  buildAuthorizationRequest,
  exchangeGrant,
  isUnauthorizedError,
  requestRevocation,
} from '@/api/accountRequests';
import { AccountError } from '@/domain/accountError';

import type { AccountContext, SessionContext } from './accountContext';

/** Revokes and deletes the tokens of an ended session. They are kept for a retry while offline. */
async function revokeStoredTokens(context: AccountContext): Promise<void> {
  const tokens = await context.readTokens();
  if (!tokens) {
    return;
  }
  try {
    await requestRevocation(context.apiClient, tokens.refreshToken);
  } catch (error) {
    if (!isUnauthorizedError(error)) {
      return;
    }
  }
  await context.deleteTokens();
}

export async function expireSession(context: SessionContext): Promise<void> {
  await context.interruptOperations({ account: null, signOutReason: 'sessionExpired' });
  await context.deleteTokens();
}

/**
 * Resolves a mismatch between SQLite and the keychain. Tokens outlive their account after a
 * sign-out or an iOS reinstall, and an account arrives without tokens after a device transfer.
 */
export function reconcileTokens(context: AccountContext): Promise<void> {
  return context.enqueueTask(async () => {
    const { account, pendingDeletion } = context.accountStore.getState();
    if (pendingDeletion) {
      return;
    }
    if (!account) {
      await revokeStoredTokens(context);
    } else if (!(await context.readTokens())) {
      await expireSession(context);
    }
  });
}

export function signIn(context: AccountContext, providerId: string): Promise<boolean> {
  const { accountStore, adapters, apiClient } = context;

  return context.runOperation('signIn', async ({ saveState }) => {
    const { account, pendingDeletion } = accountStore.getState();
    // New tokens would replace those that the session or the pending deletion needs.
    if (account || pendingDeletion) {
      throw new AccountError('cancelled');
    }

    const request = buildAuthorizationRequest(providerId);
    const result = await adapters.authBrowser.requestAuthorization(request);
    if (result.status !== 'granted') {
      throw new AccountError(result.status);
    }

    const { userId, email, ...tokens } = await exchangeGrant(apiClient, result.grant);
    await revokeStoredTokens(context).catch(console.warn);
    await context.writeTokens(tokens);
    await saveState({
      account: { userId, email, signedInAt: new Date().toISOString() },
      pauseReason: 'cloudUnchecked',
      signOutReason: null,
      // An upload of an earlier session must not resume backups without the user's decision.
      unconfirmedUploadId: null,
    });
  });
}

/** Resolves without waiting for the server to revoke the tokens. */
export async function signOut(context: AccountContext): Promise<void> {
  await context.interruptOperations({ account: null });
  reconcileTokens(context).catch(console.warn);
}

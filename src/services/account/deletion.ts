import { isUnauthorizedError, requestDeletion } from '@/api/accountRequests';
import type { Language } from '@/domain/language';

import type { AccountContext } from './accountContext';

async function sendDeletionRequest(
  context: AccountContext,
  language: Language,
): Promise<'deleted' | 'deletionRefused'> {
  const tokens = await context.readTokens();
  if (!tokens) {
    return 'deletionRefused';
  }
  try {
    await requestDeletion(context.apiClient, tokens.refreshToken, { language });
    return 'deleted';
  } catch (error) {
    if (isUnauthorizedError(error)) {
      return 'deletionRefused';
    }
    throw error;
  }
}

/** Sends the pending deletion, if any. It stays pending until the server has answered. */
export async function sendPendingDeletion(context: AccountContext): Promise<void> {
  const { pendingDeletion, runningOperation } = context.accountStore.getState();
  if (!pendingDeletion || runningOperation === 'deletion') {
    return;
  }

  await context.runOperation('deletion', async () => {
    const signOutReason = await sendDeletionRequest(context, pendingDeletion.language);
    await context.interruptOperations({ account: null, pendingDeletion: null, signOutReason });
    await context.deleteTokens();
  });
}

/** Persists the request before sending it, so that it survives a failure or a restart. */
export async function deleteCloudData(context: AccountContext): Promise<void> {
  const language = context.settingsStore.getState().language ?? 'en';
  await context.interruptOperations({ pendingDeletion: { language } });
  await sendPendingDeletion(context);
}

import { readAccountState, updateAccountState } from '@/db/accountStateRepository';
import { deleteUserData } from '@/db/recordSetRepository';
import { GUEST_STATE } from '@/domain/accountState';

import type { AccountContext } from './accountContext';
import { signOut } from './authentication';

/** Returns the app to its first run. Only a pending deletion survives. */
export async function clearDevice(context: AccountContext): Promise<void> {
  // First, so that no upload can copy the emptied tables to the cloud.
  await signOut(context);

  const clearedState = await context.writeRecords(async (executor) => {
    const { pendingDeletion } = await readAccountState(executor);
    await deleteUserData(executor);
    await updateAccountState(executor, { pendingDeletion });
    return { ...GUEST_STATE, pendingDeletion };
  });

  context.accountStore.setState(clearedState);
  await Promise.all([context.reloadSettings(), context.reloadRecords(), context.reloadFavorites()]);
  context.queryClient.clear();
  // The reset settings have no language, for which the reminder plan is empty.
  await context.reconcileReminders();
}

import { type AccountState, accountStateSchema, GUEST_STATE } from '@/domain/accountState';

import type { Executor } from './database';
import { readValue, writeValue } from './keyValueRepository';

const ACCOUNT_STATE_KEY = 'accountState';

export async function readAccountState(executor: Executor): Promise<AccountState> {
  return (await readValue(executor, ACCOUNT_STATE_KEY, accountStateSchema)) ?? GUEST_STATE;
}

export async function updateAccountState(
  executor: Executor,
  patch: Partial<AccountState>,
): Promise<void> {
  const state = await readAccountState(executor);
  await writeValue(executor, ACCOUNT_STATE_KEY, { ...state, ...patch });
}

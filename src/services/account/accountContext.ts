import type { AccessTokenSource } from '@/api/sessionInterceptors';
import type { ContentServices } from '@/services/contentServices';
import type { CoreServices } from '@/services/coreServices';
import type { RecordServices } from '@/services/recordServices';
import type { ReminderServices } from '@/services/reminderServices';
import type { AccountAccess } from '@/stores/accountStore';

import type { OperationRunner } from './operations';
import type { TokenStorage } from './tokenStorage';

export type AccountDependencies = CoreServices &
  RecordServices &
  ContentServices &
  ReminderServices;

export type SessionContext = AccountDependencies & AccountAccess & OperationRunner & TokenStorage;

/** The first parameter of every account use case. */
export type AccountContext = SessionContext & AccessTokenSource;

export function getUserId({ accountStore }: AccountContext): string {
  const { account } = accountStore.getState();
  if (!account) {
    throw new Error('The operation requires a signed-in account, but `account` is null');
  }
  return account.userId;
}

import { HttpStatusCode, isAxiosError } from 'axios';
import * as z from 'zod';

import { AccountError, type AccountFailureReason } from '@/domain/accountError';
import type { AccountState } from '@/domain/accountState';
import { createTaskQueue, type EnqueueTask } from '@/domain/taskQueue';
import { type AccountAccess, type AccountOperationName, IDLE_STATE } from '@/stores/accountStore';

export interface Operation {
  /** Aborted by `interruptOperations`. */
  signal: AbortSignal;
  /** Persists `patch`, or rejects once `signal` is aborted, so a stale result changes nothing. */
  saveState(patch: Partial<AccountState>): Promise<void>;
}

export interface OperationRunner {
  /** Queues `work`, publishes its progress and failure, and resolves to whether it succeeded. */
  runOperation(
    name: AccountOperationName,
    work: (operation: Operation) => Promise<void>,
  ): Promise<boolean>;
  /** Queues a task behind the operations without publishing its progress. */
  enqueueTask: EnqueueTask;
  /** Aborts the running and the queued operations, then persists `patch`. */
  interruptOperations(patch: Partial<AccountState>): Promise<void>;
}

function getFailureReason(error: unknown): AccountFailureReason {
  if (error instanceof AccountError) {
    return error.reason;
  }
  // A response outside the API's schema comes from a captive portal.
  if (error instanceof z.ZodError) {
    return 'network';
  }
  if (!isAxiosError(error)) {
    return 'device';
  }

  const status = error.response?.status ?? 0;
  if (status === HttpStatusCode.PayloadTooLarge) {
    return 'tooLarge';
  }
  if (status === HttpStatusCode.TooManyRequests) {
    return 'rateLimited';
  }
  return status >= HttpStatusCode.BadRequest ? 'server' : 'network';
}

export function createOperationRunner(access: AccountAccess): OperationRunner {
  const { accountStore, saveAccountState } = access;
  const enqueueTask = createTaskQueue();
  let controller = new AbortController();

  return {
    enqueueTask,

    runOperation(name, work) {
      const { signal } = controller;

      async function saveState(patch: Partial<AccountState>): Promise<void> {
        if (signal.aborted) {
          throw new AccountError('cancelled');
        }
        await saveAccountState(patch);
      }

      return enqueueTask(async () => {
        if (signal.aborted) {
          return false;
        }
        accountStore.setState({ runningOperation: name, failure: null });
        try {
          await work({ signal, saveState });
          return true;
        } catch (error) {
          accountStore.setState({ failure: { operation: name, reason: getFailureReason(error) } });
          return false;
        } finally {
          accountStore.setState(signal.aborted ? IDLE_STATE : { runningOperation: null });
        }
      });
    },

    async interruptOperations(patch) {
      controller.abort();
      try {
        await saveAccountState(patch);
        accountStore.setState(IDLE_STATE);
      } finally {
        controller = new AbortController();
      }
    },
  };
}

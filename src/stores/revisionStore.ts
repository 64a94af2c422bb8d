import { createStore, type StoreApi } from 'zustand';

import type { Database, DatabaseWork } from '@/db/database';
import { incrementRevision, readRevision } from '@/db/revisionRepository';

export interface RevisionAccess {
  /** Changes after each committed write to carriers, invoices or favorites. */
  revisionStore: StoreApi<{ revision: number }>;
  /** Runs `work` and increments the revision in one transaction, so backup misses no change. */
  writeRecords<Result>(work: DatabaseWork<Result>): Promise<Result>;
}

export async function createRevisionStore(database: Database): Promise<RevisionAccess> {
  const initialRevision = await database.read(readRevision);
  const revisionStore = createStore(() => ({ revision: initialRevision }));

  return {
    revisionStore,
    async writeRecords(work) {
      const { result, revision } = await database.transaction(async (executor) => ({
        result: await work(executor),
        revision: await incrementRevision(executor),
      }));
      revisionStore.setState({ revision });
      return result;
    },
  };
}

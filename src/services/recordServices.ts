import { listCarriers } from '@/db/carrierRepository';
import { upsertCloudPrizeOutcomes } from '@/db/cloudPrizeOutcomeRepository';
import { listStoredPeriods } from '@/db/periodRepository';
import type { CloudPrizeOutcome } from '@/domain/invoiceResult';
import { combineSubscriptions } from '@/domain/subscriptions';
import type { CoreServices } from '@/services/coreServices';
import { createCarrierCommands, type CarrierCommands } from '@/services/records/carrierCommands';
import { createInvoiceCommands, type InvoiceCommands } from '@/services/records/invoiceCommands';
import { createInvoiceQueries, type InvoiceQueries } from '@/services/records/invoiceQueries';
import { createPeriodRefresh } from '@/services/records/periodRefresh';
import { createRecordsStore, invalidateResults, type RecordsStore } from '@/stores/recordsStore';

export interface RecordServices extends CarrierCommands, InvoiceCommands, InvoiceQueries {
  recordsStore: RecordsStore;
  /** Reads carriers and periods from SQLite and marks the invoice queries as stale. */
  reloadRecords: () => Promise<void>;
  /** Never rejects: a failure keeps the stored periods and sets `periodRefreshStatus`. */
  refreshPeriods: () => Promise<void>;
  saveCloudPrizeOutcomes: (outcomes: CloudPrizeOutcome[]) => Promise<void>;
}

export async function createRecordServices(
  dependencies: Pick<CoreServices, 'database' | 'apiClient' | 'writeRecords'>,
): Promise<RecordServices> {
  const { database } = dependencies;
  const recordsStore = createRecordsStore();

  async function reloadRecords(): Promise<void> {
    const records = await database.read(async (executor) => ({
      carriers: await listCarriers(executor),
      periods: await listStoredPeriods(executor),
    }));
    invalidateResults(recordsStore, records);
  }

  await reloadRecords();
  return {
    ...createCarrierCommands(dependencies, recordsStore),
    ...createInvoiceCommands(dependencies, recordsStore),
    ...createInvoiceQueries(dependencies, recordsStore),
    recordsStore,
    reloadRecords,
    refreshPeriods: createPeriodRefresh(dependencies, recordsStore),
    async saveCloudPrizeOutcomes(outcomes) {
      await database.transaction((executor) => upsertCloudPrizeOutcomes(executor, outcomes));
      invalidateResults(recordsStore);
    },
  };
}

/** Refreshes the periods now, on every return to the foreground and on every reconnection. */
export function startRecordSync(services: CoreServices & RecordServices): () => void {
  const { refreshPeriods, subscribeToForeground, subscribeToReconnect } = services;
  const unsubscribe = combineSubscriptions([
    subscribeToForeground(refreshPeriods),
    subscribeToReconnect(refreshPeriods),
  ]);
  void refreshPeriods();
  return unsubscribe;
}

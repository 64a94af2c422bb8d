import { getCarrierKey, getTombstoneKey, type RecordSet } from './backupDocument';
import type { Carrier } from './carrier';
import { getFavoriteKey } from './favorite';
import { getInvoiceKey, type Invoice } from './invoice';
import type { Tombstone } from './tombstone';

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

function mergeTombstones(tombstones: Tombstone[]): Tombstone[] {
  const latestByKey = new Map<string, Tombstone>();
  for (const tombstone of tombstones) {
    const key = getTombstoneKey(tombstone);
    const latest = latestByKey.get(key);
    if (!latest || Date.parse(tombstone.deletedAt) > Date.parse(latest.deletedAt)) {
      latestByKey.set(key, tombstone);
    }
  }
  return [...latestByKey.values()];
}

/** Maps each id and each natural key to its latest deletion, in epoch milliseconds. */
function indexDeletionTimes(tombstones: Tombstone[], kind: Tombstone['kind']): Map<string, number> {
  const deletionTimes = new Map<string, number>();
  for (const { id, naturalKey, deletedAt } of tombstones.filter((item) => item.kind === kind)) {
    for (const key of [id, naturalKey]) {
      deletionTimes.set(key, Math.max(Date.parse(deletedAt), deletionTimes.get(key) ?? -Infinity));
    }
  }
  return deletionTimes;
}

/** Keeps the newest undeleted record of each id and natural key. The earlier index wins a tie. */
function selectNewestRecords<Item extends VersionedRecord>(
  records: Item[],
  getNaturalKey: (record: Item) => string,
  deletionTimes: Map<string, number>,
): Item[] {
  const newestFirst = records
    .map((record) => ({ record, updateTime: Date.parse(record.updatedAt) }))
    .sort((first, second) => second.updateTime - first.updateTime);

  const selectedKeys = new Set<string>();
  const selectedRecords: Item[] = [];
  for (const { record, updateTime } of newestFirst) {
    const keys = [record.id, getNaturalKey(record)];
    const isSuperseded = keys.some(
      (key) => selectedKeys.has(key) || (deletionTimes.get(key) ?? -Infinity) > updateTime,
    );
    if (!isSuperseded) {
      keys.forEach((key) => selectedKeys.add(key));
      selectedRecords.push(record);
    }
  }
  return selectedRecords;
}

function keepOneDefault(carriersNewestFirst: Carrier[]): Carrier[] {
  const defaultCarrier =
    carriersNewestFirst.find(({ isDefault }) => isDefault) ?? carriersNewestFirst[0];
  return carriersNewestFirst.map((carrier) => ({
    ...carrier,
    isDefault: carrier === defaultCarrier,
  }));
}

/** Points each invoice to the merged carrier with its carrier's id or code, or else to `null`. */
function repointInvoices(
  invoices: Invoice[],
  sourceCarriers: Carrier[],
  mergedCarriers: Carrier[],
): Invoice[] {
  const mergedIds = new Map<string | null, string>();
  for (const source of sourceCarriers) {
    const merged =
      mergedCarriers.find(({ id }) => id === source.id) ??
      mergedCarriers.find(({ code }) => code === source.code);
    if (merged) {
      mergedIds.set(source.id, merged.id);
    }
  }
  return invoices.map((invoice) => {
    const carrierId = mergedIds.get(invoice.carrierId) ?? null;
    return carrierId === invoice.carrierId ? invoice : { ...invoice, carrierId };
  });
}

/** Applies the merge rules of docs/backup.md. The result may exceed `MAX_CARRIER_COUNT`. */
export function mergeRecordSets(local: RecordSet, cloud: RecordSet): RecordSet {
  const tombstones = mergeTombstones([...local.tombstones, ...cloud.tombstones]);
  const sourceCarriers = [...local.carriers, ...cloud.carriers];

  const carriers = selectNewestRecords(
    sourceCarriers,
    getCarrierKey,
    indexDeletionTimes(tombstones, 'carrier'),
  );
  const invoices = selectNewestRecords(
    [...local.invoices, ...cloud.invoices],
    getInvoiceKey,
    indexDeletionTimes(tombstones, 'invoice'),
  );
  const favorites = selectNewestRecords(
    [...local.favorites, ...cloud.favorites],
    getFavoriteKey,
    indexDeletionTimes(tombstones, 'favorite'),
  );

  return {
    carriers: keepOneDefault(carriers),
    invoices: repointInvoices(invoices, sourceCarriers, carriers),
    favorites,
    tombstones,
  };
}

function listVersions({ carriers, invoices, favorites, tombstones }: RecordSet): string[] {
  return [
    ...[...carriers, ...invoices, ...favorites].map(({ id, updatedAt }) => `${id}@${updatedAt}`),
    ...tombstones.map((tombstone) => `${getTombstoneKey(tombstone)}@${tombstone.deletedAt}`),
  ];
}

/** Whether `records` holds a record version or a tombstone that `cloud` lacks. */
export function hasChangesToUpload(records: RecordSet, cloud: RecordSet): boolean {
  const cloudVersions = new Set(listVersions(cloud));
  return listVersions(records).some((version) => !cloudVersions.has(version));
}

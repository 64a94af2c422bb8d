import { randomUUID } from 'expo-crypto';

import { deleteCarrierRow, listCarriers, upsertCarrier } from '@/db/carrierRepository';
import type { Executor } from '@/db/database';
import { detachCarrier } from '@/db/invoiceRepository';
import { supersedeTombstones, upsertTombstone } from '@/db/tombstoneRepository';
import {
  carrierCodeSchema,
  carrierSchema,
  MAX_CARRIER_COUNT,
  type Carrier,
} from '@/domain/carrier';
import { RecordRuleError } from '@/domain/recordRuleError';
import { getNextTimestamp } from '@/domain/timestamp';
import type { CoreServices } from '@/services/coreServices';
import { invalidateResults, type RecordsStore } from '@/stores/recordsStore';

type CarrierInput = Pick<Carrier, 'label' | 'code' | 'isDefault'> & { id?: string };

export interface CarrierCommands {
  /** Creates a carrier, or updates the one with `input.id`. Rejects with `RecordRuleError`. */
  saveCarrier: (input: CarrierInput) => Promise<void>;
  /** Keeps the carrier's invoices as cloud invoices. */
  deleteCarrier: (id: string) => Promise<void>;
}

function addTombstone(executor: Executor, { id, code }: Carrier, deletedAt: string): Promise<void> {
  return upsertTombstone(executor, { kind: 'carrier', id, naturalKey: code, deletedAt });
}

async function setDefaultCarrier(executor: Executor, id: string | undefined): Promise<void> {
  for (const carrier of await listCarriers(executor)) {
    const isDefault = carrier.id === id;
    if (carrier.isDefault === isDefault) {
      continue;
    }
    const updatedAt = getNextTimestamp(new Date(), [carrier.updatedAt]);
    await upsertCarrier(executor, { ...carrier, isDefault, updatedAt });
  }
}

async function writeCarrier(executor: Executor, input: CarrierInput): Promise<void> {
  const code = carrierCodeSchema.parse(input.code);
  const carriers = await listCarriers(executor);
  const previous = carriers.find((carrier) => carrier.id === input.id);
  const others = carriers.filter((carrier) => carrier !== previous);
  if (others.some((carrier) => carrier.code === code)) {
    throw new RecordRuleError('duplicateCarrierCode', `Carrier code ${code} is already stored`);
  }
  if (others.length >= MAX_CARRIER_COUNT) {
    throw new RecordRuleError('carrierLimit', `Carrier count is limited to ${MAX_CARRIER_COUNT}`);
  }

  const savedAt = await supersedeTombstones(executor, 'carrier', [code]);
  const updatedAt = getNextTimestamp(new Date(savedAt), previous ? [previous.updatedAt] : []);
  const { id, createdAt } = previous ?? { id: randomUUID(), createdAt: updatedAt };
  if (previous && previous.code !== code) {
    await addTombstone(executor, previous, updatedAt);
  }
  await upsertCarrier(executor, carrierSchema.parse({ ...input, id, createdAt, updatedAt }));
  await setDefaultCarrier(executor, input.isDefault ? id : (others[0]?.id ?? id));
}

async function removeCarrier(executor: Executor, id: string): Promise<void> {
  const carriers = await listCarriers(executor);
  const carrier = carriers.find((candidate) => candidate.id === id);
  if (!carrier) {
    return;
  }
  await detachCarrier(executor, id);
  await deleteCarrierRow(executor, id);
  await addTombstone(executor, carrier, getNextTimestamp(new Date(), [carrier.updatedAt]));
  await setDefaultCarrier(executor, carriers.find((other) => other !== carrier)?.id);
}

export function createCarrierCommands(
  { writeRecords }: Pick<CoreServices, 'writeRecords'>,
  recordsStore: RecordsStore,
): CarrierCommands {
  async function commitChange(work: (executor: Executor) => Promise<void>): Promise<void> {
    const carriers = await writeRecords(async (executor) => {
      await work(executor);
      return listCarriers(executor);
    });
    invalidateResults(recordsStore, { carriers });
  }

  return {
    saveCarrier: (input) => commitChange((executor) => writeCarrier(executor, input)),
    deleteCarrier: (id) => commitChange((executor) => removeCarrier(executor, id)),
  };
}

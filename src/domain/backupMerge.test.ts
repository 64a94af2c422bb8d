import { buildCarrier } from '@test/factories/carrier';
import { buildFavorite } from '@test/factories/content';
import { buildInvoice } from '@test/factories/invoice';
import { buildRecordSet } from '@test/factories/recordSet';

import type { RecordSet } from './backupDocument';
import { mergeRecordSets } from './backupMerge';
import type { Carrier } from './carrier';

const EARLIER = '2026-11-01T00:00:00.000Z';
const LATER = '2026-12-01T00:00:00.000Z';

function mergeSets(local: Partial<RecordSet>, cloud: Partial<RecordSet>) {
  return mergeRecordSets(buildRecordSet(local), buildRecordSet(cloud));
}

function buildTombstone({ id, code }: Carrier, deletedAt: string) {
  return { kind: 'carrier', id, naturalKey: code, deletedAt } as const;
}

test('the newer version of a record wins on either side', () => {
  const older = buildCarrier({ code: '/OLD0001', updatedAt: EARLIER });
  const newer = { ...older, code: '/NEW0001', updatedAt: LATER };

  expect(mergeSets({ carriers: [older] }, { carriers: [newer] }).carriers).toEqual([newer]);
  expect(mergeSets({ carriers: [newer] }, { carriers: [older] }).carriers).toEqual([newer]);
});

test('the local record wins a tie', () => {
  const local = buildInvoice({ store: 'Local' });
  const cloud = { ...local, store: 'Cloud' };

  expect(mergeSets({ invoices: [local] }, { invoices: [cloud] }).invoices).toEqual([local]);
});

test('timestamps are compared as instants and not as text', () => {
  const older = buildInvoice({ updatedAt: '2026-11-01T07:00:00+08:00' });
  const newer = buildInvoice({ updatedAt: '2026-11-01T00:00:00.000Z' });

  expect(mergeSets({ invoices: [older] }, { invoices: [newer] }).invoices).toEqual([newer]);
});

test('records with different ids and one natural key become one', () => {
  const buildSide = (updatedAt: string) => ({
    carriers: [buildCarrier({ updatedAt })],
    invoices: [buildInvoice({ updatedAt })],
    favorites: [buildFavorite({ refId: 'deal-1', updatedAt })],
  });
  const cloud = buildSide(LATER);

  expect(mergeSets(buildSide(EARLIER), cloud)).toMatchObject(cloud);
});

test('one number in two periods stays two invoices', () => {
  const merged = mergeSets(
    { invoices: [buildInvoice({ periodId: '2026-07' })] },
    { invoices: [buildInvoice({ periodId: '2026-09' })] },
  );

  expect(merged.invoices).toHaveLength(2);
});

test.each([
  ['id', (carrier: Carrier) => ({ ...carrier, code: '/EDITED1' })],
  ['natural key', (carrier: Carrier) => buildCarrier({ code: carrier.code })],
])('a newer tombstone with the same %s drops the record', (_name, buildDeletedCarrier) => {
  const carrier = buildCarrier({ updatedAt: EARLIER });
  const tombstones = [buildTombstone(buildDeletedCarrier(carrier), LATER)];

  expect(mergeSets({ carriers: [carrier] }, { tombstones }).carriers).toEqual([]);
});

test('a record saved after its deletion survives', () => {
  const carrier = buildCarrier({ updatedAt: LATER });
  const tombstones = [buildTombstone(carrier, EARLIER)];

  expect(mergeSets({ tombstones }, { carriers: [carrier] }).carriers).toEqual([carrier]);
});

test('an invoice follows its carrier to the id that won', () => {
  const localCarrier = buildCarrier({ updatedAt: EARLIER });
  const cloudCarrier = buildCarrier({ updatedAt: LATER });
  const invoices = [buildInvoice({ carrierId: localCarrier.id })];

  const merged = mergeSets({ carriers: [localCarrier], invoices }, { carriers: [cloudCarrier] });

  expect(merged.invoices).toMatchObject([{ carrierId: cloudCarrier.id }]);
});

test('an invoice outlives its deleted carrier', () => {
  const carrier = buildCarrier({ updatedAt: EARLIER });
  const local = { carriers: [carrier], invoices: [buildInvoice({ carrierId: carrier.id })] };

  const merged = mergeSets(local, { tombstones: [buildTombstone(carrier, LATER)] });

  expect(merged.invoices).toMatchObject([{ carrierId: null }]);
});

test('of two default carriers the newer stays the default', () => {
  const merged = mergeSets(
    { carriers: [buildCarrier({ code: '/LOCAL01', updatedAt: EARLIER })] },
    { carriers: [buildCarrier({ code: '/CLOUD01', updatedAt: LATER })] },
  );

  expect(merged.carriers.filter(({ isDefault }) => isDefault)).toMatchObject([
    { code: '/CLOUD01' },
  ]);
});

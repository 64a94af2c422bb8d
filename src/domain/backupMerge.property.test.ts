import * as fc from 'fast-check';

import { buildCarrier } from '@test/factories/carrier';
import { buildFavorite } from '@test/factories/content';
import { buildInvoice } from '@test/factories/invoice';

import { createBackupDocument, parseBackupDocument, type RecordSet } from './backupDocument';
import { mergeRecordSets } from './backupMerge';
import { getFavoriteKey } from './favorite';
import { getInvoiceKey } from './invoice';

// Few distinct values, so that ids, natural keys and timestamps collide often.
const digitArbitrary = fc.integer({ min: 1, max: 4 });
const idArbitrary = digitArbitrary.map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);
const timestampArbitrary = digitArbitrary.map((digit) => `2026-11-0${digit}T00:00:00.000Z`);

const KEY_PREFIXES = { carrier: '/ABC000', invoice: '2026-09:AB0000000', favorite: 'deal:' };

const versionsArbitrary = fc.uniqueArray(
  fc.record({
    id: idArbitrary,
    keyDigit: digitArbitrary,
    updatedAt: timestampArbitrary,
    isDefault: fc.boolean(),
    carrierId: fc.option(idArbitrary),
  }),
  { comparator: (a, b) => a.id === b.id || a.keyDigit === b.keyDigit, maxLength: 4 },
);

const recordSetArbitrary: fc.Arbitrary<RecordSet> = fc.record({
  carriers: versionsArbitrary.map((versions) =>
    versions.map(({ id, keyDigit, updatedAt, isDefault }) =>
      buildCarrier({ id, code: `/ABC000${keyDigit}`, updatedAt, isDefault }),
    ),
  ),
  invoices: versionsArbitrary.map((versions) =>
    versions.map(({ id, keyDigit, updatedAt, carrierId }) =>
      buildInvoice({ id, number: `AB0000000${keyDigit}`, updatedAt, carrierId }),
    ),
  ),
  favorites: versionsArbitrary.map((versions) =>
    versions.map(({ id, keyDigit, updatedAt }) =>
      buildFavorite({ id, kind: 'deal', refId: String(keyDigit), updatedAt }),
    ),
  ),
  tombstones: fc.uniqueArray(
    fc.constantFrom('carrier', 'invoice', 'favorite').chain((kind) =>
      fc.record({
        kind: fc.constant(kind),
        id: idArbitrary,
        naturalKey: digitArbitrary.map((digit) => `${KEY_PREFIXES[kind]}${digit}`),
        deletedAt: timestampArbitrary,
      }),
    ),
    { selector: ({ naturalKey }) => naturalKey, maxLength: 5 },
  ),
});

function listKeyedRecords({ carriers, invoices, favorites }: RecordSet) {
  return [
    ...carriers.map((item) => ({ ...item, kind: 'carrier', naturalKey: item.code })),
    ...invoices.map((item) => ({ ...item, kind: 'invoice', naturalKey: getInvoiceKey(item) })),
    ...favorites.map((item) => ({ ...item, kind: 'favorite', naturalKey: getFavoriteKey(item) })),
  ];
}

type Identity = Record<'kind' | 'id' | 'naturalKey', string>;

function isSameRecord(first: Identity, second: Identity) {
  return (
    first.kind === second.kind && (first.id === second.id || first.naturalKey === second.naturalKey)
  );
}

function checkMerges(assertion: (merged: RecordSet, local: RecordSet, cloud: RecordSet) => void) {
  const property = fc.property(recordSetArbitrary, recordSetArbitrary, (local, cloud) =>
    assertion(mergeRecordSets(local, cloud), local, cloud),
  );
  fc.assert(property, { numRuns: 300 });
}

test('merge is idempotent', () => {
  checkMerges((merged, local, cloud) => {
    for (const repeated of [merged, local, cloud]) {
      expect(mergeRecordSets(merged, repeated)).toEqual(merged);
    }
  });
});

test('merge drops no record without a newer tombstone', () => {
  checkMerges((merged, local, cloud) => {
    const lostRecords = [local, cloud].flatMap(listKeyedRecords).filter((record) => {
      const isKept = listKeyedRecords(merged).some(
        (kept) => isSameRecord(kept, record) && kept.updatedAt >= record.updatedAt,
      );
      const isDeleted = merged.tombstones.some(
        (tombstone) => isSameRecord(tombstone, record) && tombstone.deletedAt > record.updatedAt,
      );
      return !isKept && !isDeleted;
    });

    expect(lostRecords).toEqual([]);
  });
});

test('merge yields a valid document', () => {
  checkMerges((merged) => {
    expect(parseBackupDocument(createBackupDocument(merged))).toEqual(merged);
  });
});

test('merge leaves one default carrier', () => {
  checkMerges(({ carriers }) => {
    expect(carriers.filter(({ isDefault }) => isDefault)).toHaveLength(
      Math.min(carriers.length, 1),
    );
  });
});

test('merge leaves no dangling carrierId', () => {
  checkMerges(({ carriers, invoices }) => {
    expect([null, ...carriers.map(({ id }) => id)]).toEqual(
      expect.arrayContaining(invoices.map(({ carrierId }) => carrierId)),
    );
  });
});

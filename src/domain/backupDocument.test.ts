import { zBackupDocument } from '@/api/generated/zod.gen';
import { buildCarrier } from '@test/factories/carrier';
import { buildFavorite } from '@test/factories/content';
import { buildInvoice } from '@test/factories/invoice';
import { buildCarriers, buildRecordSet } from '@test/factories/recordSet';

import { createBackupDocument, parseBackupDocument } from './backupDocument';
import { invoiceSchema } from './invoice';

const carrier = buildCarrier();
const records = buildRecordSet({
  carriers: [carrier],
  invoices: invoiceSchema.shape.ineligibleReason
    .unwrap()
    .options.map((ineligibleReason, index) =>
      buildInvoice({ number: `AB0000000${index}`, ineligibleReason }),
    ),
  favorites: [buildFavorite()],
  tombstones: [
    { kind: 'carrier', id: carrier.id, naturalKey: '/OLD0001', deletedAt: carrier.updatedAt },
  ],
});
const document = createBackupDocument(records);

test('a serialized document parses to the same records', () => {
  expect(parseBackupDocument(JSON.parse(JSON.stringify(document)))).toEqual(records);
});

test("a document has exactly the fields and enum values of the server's schema", () => {
  expect(zBackupDocument.parse(document)).toEqual(document);
});

test('a newer format is reported as such, whatever its content', () => {
  expect(() => parseBackupDocument({ formatVersion: 2 })).toThrow('"newerFormat"');
});

test.each([
  ['HTML', '<html></html>'],
  ['a missing list', { ...document, invoices: undefined }],
  ['an invalid number', { ...document, invoices: [buildInvoice({ number: '123' })] }],
  ['a repeated natural key', { ...document, invoices: [buildInvoice(), buildInvoice()] }],
  ['a repeated id', { ...document, carriers: [carrier, { ...carrier, code: '/OTHER01' }] }],
  ['11 carriers', { ...document, carriers: [carrier, ...buildCarriers(10, 'CLOUD0')] }],
])('a document with %s is malformed', (_description, malformedDocument) => {
  expect(() => parseBackupDocument(malformedDocument)).toThrow('"malformed"');
});

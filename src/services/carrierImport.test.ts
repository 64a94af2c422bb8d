import { listInvoices } from '@/db/invoiceRepository';
import type { TestApp } from '@test/createTestApp';
import {
  buildDownloadExport,
  type DownloadRow,
  readSampleExport,
} from '@test/factories/carrierExport';
import { buildInvoice, buildInvoices } from '@test/factories/invoice';
import { createSeededApp } from '@test/seedRecords';

import { importCarrierInvoices, previewCarrierImport } from './carrierImport';

const MASKED_VOIDED_ROW = { number: 'LA31845***', status: '作廢已確認' };

let app: TestApp;

async function previewText(text: string) {
  app.adapters.filePicker.selection = text;
  return (await previewCarrierImport(app.services))!;
}

async function importRows(...rows: DownloadRow[]) {
  const { carrierExport } = await previewText(buildDownloadExport(rows));
  return importCarrierInvoices(app.services, carrierExport);
}

function readInvoices() {
  return app.services.database.read(listInvoices);
}

beforeEach(async () => {
  app = await createSeededApp();
});

test('a preview saves nothing', async () => {
  const { plan } = await previewText(readSampleExport('download'));

  expect([plan.new.length, plan.saved.length, plan.skipped.length]).toEqual([4, 0, 1]);
  expect(await readInvoices()).toEqual([]);
});

test('saves cloud invoices in the periods of their dates', async () => {
  await importRows({}, { number: 'LD55120774', date: '20261105', buyerTaxId: '87654321' });

  expect(await readInvoices()).toMatchObject([
    { periodId: '2026-09', isCloudInvoice: true, ineligibleReason: null },
    { periodId: '2026-11', isCloudInvoice: true, ineligibleReason: 'buyerTaxId' },
  ]);
});

test('a second import keeps edits and claimed marks', async () => {
  await importRows({});
  const [invoice] = await readInvoices();
  await app.services.saveInvoice({ ...invoice, store: null, totalTwd: 50 }, invoice.id);
  await app.services.setInvoiceClaimed(invoice.id, true);
  const expected = await readInvoices();

  await importRows({});

  expect(await readInvoices()).toEqual(expected);
});

test('a second import does not restore a deleted invoice', async () => {
  await importRows({});
  await app.services.deleteInvoice((await readInvoices())[0].id);

  const plan = await importRows({});

  expect(plan.skipped).toMatchObject([{ reason: 'deleted' }]);
  expect(await readInvoices()).toEqual([]);
});

test('a typed invoice gains its missing fields and becomes a cloud invoice', async () => {
  app = await createSeededApp({
    invoices: [buildInvoice({ number: 'LA31845017', store: 'Mart' })],
  });

  await importRows({});

  expect(await readInvoices()).toMatchObject([
    { store: 'Mart', date: '2026-10-03', totalTwd: 45, isCloudInvoice: true },
  ]);
});

test.each([
  [{ status: '作廢' }, 'voided'],
  [MASKED_VOIDED_ROW, 'voided'],
  [{ number: 'LA31845***' }, 'donated'],
  [{ ...MASKED_VOIDED_ROW, amount: '46' }, null],
  [{ ...MASKED_VOIDED_ROW, date: '20261004' }, null],
])('the later row %j leaves the ineligibleReason %s', async (row, ineligibleReason) => {
  await importRows({});

  await importRows(row);

  expect(await readInvoices()).toMatchObject([
    { isPrizeEligible: ineligibleReason === null, ineligibleReason },
  ]);
});

test('a masked row does not void the invoice that was issued in its place', async () => {
  await importRows(MASKED_VOIDED_ROW, {});

  await importRows(MASKED_VOIDED_ROW, {});

  expect(await readInvoices()).toMatchObject([{ isPrizeEligible: true }]);
});

test('an earlier file does not make a voided invoice eligible again', async () => {
  await importRows({});
  await importRows({ status: '作廢' });

  await importRows({});

  expect(await readInvoices()).toMatchObject([{ isPrizeEligible: false }]);
});

test('an invoice saved after the preview is not added twice', async () => {
  const { carrierExport } = await previewText(buildDownloadExport([{}]));
  await app.services.saveInvoice(buildInvoice({ number: 'LA31845017' }));

  await importCarrierInvoices(app.services, carrierExport);

  expect(await readInvoices()).toHaveLength(1);
});

test('a failed statement rolls the whole import back', async () => {
  await importRows({});
  app.adapters.sqlite.failingStatementPattern = /update "invoices"/;

  await expect(importRows({ number: 'AA00000001' }, { status: '作廢' })).rejects.toThrow();

  expect(await readInvoices()).toMatchObject([{ number: 'LA31845017', isPrizeEligible: true }]);
});

test('imports more invoices than one statement can bind', async () => {
  await importRows(...buildInvoices(3000).map(({ number }) => ({ number })));

  expect(await readInvoices()).toHaveLength(3000);
});

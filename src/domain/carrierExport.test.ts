import * as fc from 'fast-check';
import { parse, unparse } from 'papaparse';

import {
  buildDownloadExport,
  type DownloadRow,
  readSampleExport,
} from '@test/factories/carrierExport';

import { parseCarrierExport } from './carrierExport';
import { MAX_STORE_LENGTH } from './invoice';

const DOWNLOAD = readSampleExport('download');
const MONTHLY = readSampleExport('monthly');

function parseRows(...rows: DownloadRow[]) {
  return parseCarrierExport(buildDownloadExport(rows));
}

function saveAgain(text: string, delimiter: string, mapRow = (row: string[]) => row) {
  const { data } = parse<string[]>(text, { delimiter: text === MONTHLY ? '|' : ',' });
  const columnCount = Math.max(...data.map((row) => row.length));
  const paddedRows = data.map((row) => [...row, ...Array(columnCount - row.length).fill('')]);
  return unparse(paddedRows.map(mapRow), { delimiter, quotes: true });
}

test('reads the download layout', () => {
  const { invoices, skippedRows } = parseCarrierExport(DOWNLOAD);

  expect(invoices.map(Object.values)).toEqual([
    ['LA31845017', '2026-10-03', '範例超商中山門市', 45, true],
    ['LB90412386', '2026-10-17', '範例超商中山門市', 96, true],
    ['LC07731950', '2026-11-02', '範例茶飲', 65, true],
    ['LD55120774', '2026-11-05', '範例文具行', 900, false],
  ]);
  expect(skippedRows).toMatchObject([
    { rowNumber: 7, reason: 'voided', invoice: { number: 'LE66204***' } },
  ]);
});

test('reads the monthly layout', () => {
  const { invoices, skippedRows } = parseCarrierExport(MONTHLY);

  expect(invoices).toEqual(parseCarrierExport(DOWNLOAD).invoices.slice(0, 2));
  expect(skippedRows).toMatchObject([{ reason: 'voided', invoice: { number: 'LF10298005' } }]);
});

describe.each([
  ['download', DOWNLOAD],
  ['monthly', MONTHLY],
])('the %s layout saved again', (_, text) => {
  const datePattern = /(2026)(\d\d)(\d\d)/g;

  test.each([
    ['commas', saveAgain(text, ',')],
    ['semicolons', saveAgain(text, ';')],
    ['tabs', saveAgain(text, '\t')],
    ['reversed columns', saveAgain(text, ',', (row) => row.reverse())],
    ['CR line ends', text.replace(/\r\n/g, '\r')],
    ['a title and empty rows', `My invoices\n\n${text.slice(1).replace(/\r\n/g, '\n\n')}`],
    ['ROC dates', text.replace(datePattern, '115/$2/$3')],
    ['day-first dates', text.replace(datePattern, '$3/$2/$1')],
    ['month-first dates', text.replace(datePattern, '$2/$3/26')],
  ])('with %s gives the same invoices', (_, variant) => {
    const { invoices, skippedRows } = parseCarrierExport(variant);

    expect(invoices).toEqual(parseCarrierExport(text).invoices);
    expect(skippedRows).toHaveLength(1);
  });
});

test('no unquoted item name changes the invoices', () => {
  const itemName = fc.string({ unit: fc.constantFrom(...'茶a1 ,;|"\r\n'), maxLength: 12 });
  const numbers = ['AA00000001', 'AA00000002', 'AA00000003'];
  const expected = parseRows(...numbers.map((number) => ({ number })));

  fc.assert(
    fc.property(fc.tuple(itemName, itemName, itemName), (itemNames) => {
      const rows = numbers.map((number, index) => ({ number, itemName: itemNames[index] }));
      expect(parseRows(...rows)).toEqual(expected);
    }),
  );
});

test.each([
  [{ store: 'Example,Inc.' }, { totalTwd: 45, isPrizeEligible: true }],
  [
    { address: '範例路1,2號', buyerTaxId: '87654321' },
    { store: '範例超商', isPrizeEligible: false },
  ],
  [{ buyerTaxId: '0000000000' }, { isPrizeEligible: true }],
  [{ amount: '0' }, { totalTwd: 0, isPrizeEligible: false }],
  [{ amount: '#VALUE!' }, { totalTwd: null, isPrizeEligible: true }],
  [{ store: '店'.repeat(200) }, { store: '店'.repeat(MAX_STORE_LENGTH) }],
])('reads the irregular row %#', (row, expected) => {
  expect(parseRows(row).invoices).toMatchObject([expected]);
});

test.each([
  [{ number: 'LE66204***' }, 'donated'],
  [{ number: 'LE6620412' }, 'invalidNumber'],
  [{ number: 'LE66204123', date: '20261340' }, 'invalidDate'],
  [{ number: 'LE66204123', status: '' }, 'misalignedColumns'],
])('skips the row %j as %s and keeps the others', (row, reason) => {
  const { invoices, skippedRows } = parseRows({}, row);

  expect(invoices).toHaveLength(1);
  expect(skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
});

test('gives no total to an invoice of which a row is skipped', () => {
  expect(parseRows({}, { date: '' }).invoices).toMatchObject([{ totalTwd: null }]);
});

test('keeps a number that recurs in another period as a separate invoice', () => {
  expect(parseRows({}, { date: '20251003' }).invoices).toHaveLength(2);
});

test('counts an invoice once in two concatenated monthly files', () => {
  expect(parseCarrierExport(MONTHLY + MONTHLY)).toEqual(parseCarrierExport(MONTHLY));
});

test.each([
  ['missingColumns', ''],
  ['missingColumns', 'name,lat,lng\nTaipei,25.0,121.5'],
  ['missingColumns', DOWNLOAD.replace('發票狀態', '備註')],
  ['tooLarge', DOWNLOAD + '\n'.repeat(500_000)],
  ['noInvoices', buildDownloadExport([])],
  ['notUtf8', new TextDecoder().decode(Buffer.from(DOWNLOAD, 'utf16le'))],
  ['ambiguousDates', buildDownloadExport([{ date: '03/10/2026' }])],
])('rejects a file as %s', (code, text) => {
  expect(() => parseCarrierExport(text)).toThrow(expect.objectContaining({ code }));
});

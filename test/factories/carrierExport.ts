import { readFileSync } from 'node:fs';
import path from 'node:path';

const DOWNLOAD_HEADER =
  '載具自訂名稱,發票日期,發票號碼,發票金額,發票狀態,折讓,賣方統一編號,賣方名稱,賣方地址,買方統編,消費明細_數量,消費明細_單價,消費明細_金額,消費明細_品名';

const DEFAULT_ROW = {
  number: 'LA31845017',
  date: '20261003',
  amount: '45',
  status: '開立已確認',
  store: '範例超商',
  address: '範例路1號',
  buyerTaxId: '',
  itemName: '熱豆漿',
};

export type DownloadRow = Partial<typeof DEFAULT_ROW>;

export function readSampleExport(layout: 'download' | 'monthly') {
  return readFileSync(path.join(__dirname, `../cases/carrier-export-${layout}.csv`), 'utf8');
}

/** Builds the download layout as the platform writes it, without quoting. */
export function buildDownloadExport(rows: DownloadRow[]) {
  const lines = rows.map((overrides) => {
    const row = { ...DEFAULT_ROW, ...overrides };
    const invoiceCells = ['手機條碼', row.date, row.number, row.amount, row.status, '否'];
    const partyCells = ['01234567', row.store, row.address, row.buyerTaxId];
    return [...invoiceCells, ...partyCells, 1, row.amount, row.amount, row.itemName].join(',');
  });
  return [DOWNLOAD_HEADER, ...lines].join('\r\n');
}

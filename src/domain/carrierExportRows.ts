import { parse } from 'papaparse';

import { CarrierExportError } from '@/domain/carrierExportError';
import { parseSpreadsheetAmount } from '@/domain/spreadsheetValues';

const COLUMN_TITLE_PATTERNS = {
  number: /^發票號碼$/,
  date: /^發票日期$/,
  status: /^發票狀態$/,
  amount: /^(發票金額|總金額)$/,
  store: /^(賣方名稱|商店店名)$/,
  address: /^賣方地址$/,
  buyerTaxId: /^買方統(編|一編號)$/,
  quantity: /^消費明細.?數量$/,
  itemAmount: /^消費明細.?金額$/,
  itemName: /^消費明細.?品名$/,
  /** Monthly layout only: `M` for an invoice, `D` for one of its items. */
  recordType: /^表頭/,
};

type ColumnName = keyof typeof COLUMN_TITLE_PATTERNS;
type Cells = Record<ColumnName, string>;

export interface CarrierExportRow {
  rowNumber: number;
  cells: Cells;
  /** False if the row has surplus cells that no text column accounts for. */
  isAligned: boolean;
}

interface Header {
  /** -1 for a column that the layout lacks. */
  indexes: Record<ColumnName, number>;
  columnCount: number;
}

const COLUMN_NAMES = Object.keys(COLUMN_TITLE_PATTERNS) as ColumnName[];
/** The columns that may contain an unquoted delimiter, the most likely first. */
const TEXT_COLUMN_NAMES = ['itemName', 'address', 'store'] as const;
const NUMERIC_COLUMN_NAMES = ['amount', 'quantity', 'itemAmount'] as const;
/** Bounds the memory used. A real export reaches the size limit with fewer rows. */
const MAX_ROW_COUNT = 500_000;
const DELIMITER_PATTERN = /發票號碼[ "]{0,9}([,;|\t])|([,;|\t])[ "]{0,9}發票號碼/;

function mapColumns<Value>(getValue: (name: ColumnName) => Value): Record<ColumnName, Value> {
  const entries = COLUMN_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<ColumnName, Value>;
}

/** A spreadsheet pads every row with empty cells to the length of the longest. */
function trimCells(cells: string[]): string[] {
  const trimmedCells = cells.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
  while (trimmedCells.at(-1) === '') {
    trimmedCells.pop();
  }
  return trimmedCells;
}

/**
 * A spreadsheet quotes cells, but the platform does not. If a quotation mark has merged an invoice
 * number with other cells, quotation marks are therefore read as ordinary text.
 */
function splitRows(text: string, delimiter: string): string[][] {
  if (text.split('\n', MAX_ROW_COUNT + 1).length > MAX_ROW_COUNT) {
    throw new CarrierExportError('tooLarge');
  }
  const { data } = parse<string[]>(text, { delimiter, newline: '\n' });
  const hasMergedCells = data.some((cells) =>
    cells.some((cell) => cell.includes(delimiter) && cell.split(delimiter).some(isNumberCell)),
  );
  if (!hasMergedCells) {
    return data;
  }
  return parse<string[]>(text, { delimiter, newline: '\n', fastMode: true }).data;
}

function isNumberCell(cell: string): boolean {
  return /^"?[A-Z]{2}\d{5}[\d*]{3}"?$/.test(cell);
}

function parseHeader(titles: string[]): Header | null {
  if (!titles.includes('發票號碼')) {
    return null;
  }
  const indexes = mapColumns((name) =>
    titles.findIndex((title) => COLUMN_TITLE_PATTERNS[name].test(title)),
  );
  return indexes.date >= 0 && indexes.status >= 0 ? { indexes, columnCount: titles.length } : null;
}

/** Maps `values` to columns, joining the surplus values into the column at `textIndex`. */
function joinSurplusValues(
  values: string[],
  { indexes, columnCount }: Header,
  textIndex: number,
  delimiter: string,
): Cells {
  const surplusCount = values.length - columnCount;
  return mapColumns((name) => {
    const index = indexes[name];
    if (index === textIndex) {
      return values.slice(index, index + surplusCount + 1).join(delimiter);
    }
    return values[index > textIndex ? index + surplusCount : index] ?? '';
  });
}

function areCellsAligned(cells: Cells, { indexes }: Header): boolean {
  return (
    /^[\d., ]*$/.test(cells.buyerTaxId) &&
    NUMERIC_COLUMN_NAMES.every(
      (name) => indexes[name] < 0 || parseSpreadsheetAmount(cells[name]) !== null,
    )
  );
}

function readCells(
  values: string[],
  header: Header,
  delimiter: string,
): Omit<CarrierExportRow, 'rowNumber'> {
  const cells = mapColumns((name) => values[header.indexes[name]] ?? '');
  if (values.length <= header.columnCount) {
    return { cells, isAligned: true };
  }

  const joinedCandidates = TEXT_COLUMN_NAMES.filter((name) => header.indexes[name] >= 0).map(
    (name) => joinSurplusValues(values, header, header.indexes[name], delimiter),
  );
  const alignedCells = [cells, ...joinedCandidates].find((candidate) =>
    areCellsAligned(candidate, header),
  );
  return { cells: alignedCells ?? cells, isAligned: alignedCells !== undefined };
}

/** Returns the rows below the header of either layout. Throws if `text` has no such header. */
export function readCarrierExportRows(text: string): CarrierExportRow[] {
  const delimiterMatch = DELIMITER_PATTERN.exec(text);
  const delimiter = delimiterMatch?.[1] ?? delimiterMatch?.[2];
  if (!delimiter) {
    throw new CarrierExportError(text.includes('\ufffd') ? 'notUtf8' : 'missingColumns');
  }

  const rows: CarrierExportRow[] = [];
  let header: Header | null = null;
  for (const [index, rawValues] of splitRows(text.replace(/\r+\n?/g, '\n'), delimiter).entries()) {
    const values = trimCells(rawValues);
    // Titles, footers and empty rows have at most one cell.
    if (values.length < 2) {
      continue;
    }
    const nextHeader = parseHeader(values);
    if (nextHeader) {
      header = nextHeader;
    } else if (header) {
      rows.push({ rowNumber: index + 1, ...readCells(values, header, delimiter) });
    }
  }
  if (!header) {
    throw new CarrierExportError('missingColumns');
  }
  return rows;
}

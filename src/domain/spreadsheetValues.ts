import { ROC_YEAR_OFFSET } from '@/domain/period';
import { addDaysToDate, isIsoDate } from '@/domain/taiwanTime';
import { normalizeTypedCode } from '@/domain/typedText';

/** The indexes of the year, the month and the day among the three parts of a date. */
type DateOrder = readonly [number, number, number];

const YEAR_FIRST: DateOrder = [0, 1, 2];
const DAY_FIRST: DateOrder = [2, 1, 0];
const MONTH_FIRST: DateOrder = [2, 0, 1];

export const DATE_ORDERS = [YEAR_FIRST, DAY_FIRST, MONTH_FIRST];

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DATE_PART_PATTERN = new RegExp(`\\d+|${MONTH_NAMES.join('|')}`, 'g');
const SERIAL_DATE_EPOCH = '1899-12-30';
const BUDDHIST_YEAR_OFFSET = 543;
/** No carrier existed earlier, which rules out some readings of a two-digit year. */
const MIN_YEAR = 2012;
const MAX_YEAR = 2099;

/** Three digits after a separator are thousands; any other count is the fraction. */
const AMOUNT_PATTERN =
  /^([-+(]?)(\d{1,9}|[1-9]\d{0,2}(?:[.,'’]\d{3}){1,2})(?:[.,](\d{1,2}|\d{4,}))?([-)]?)$/;

function convertToGregorianYear(year: number): number {
  if (year < 100) {
    return year + 2000;
  }
  if (year < 1000) {
    return year + ROC_YEAR_OFFSET;
  }
  return year > MAX_YEAR ? year - BUDDHIST_YEAR_OFFSET : year;
}

/** A spreadsheet may format 20261003 as a number, or save a date as a five-digit day count. */
function splitDate(text: string): string[] {
  const integer = Math.trunc(parseSpreadsheetAmount(text) ?? 0);
  if (String(integer).length === 5) {
    return addDaysToDate(SERIAL_DATE_EPOCH, integer).split('-');
  }
  const compactMatch = /^(\d{3,4})(\d{2})(\d{2})\b/.exec(String(integer || text));
  return compactMatch?.slice(1) ?? text.toLowerCase().match(DATE_PART_PATTERN) ?? [];
}

/** Returns the ISO date, or `null`. A leading year of 3 or 4 digits overrides `dateOrder`. */
export function parseSpreadsheetDate(text: string, dateOrder: DateOrder): string | null {
  const parts = splitDate(text.normalize('NFKC'));
  const order = /^\d{3,4}$/.test(parts[0] ?? '') ? YEAR_FIRST : dateOrder;
  const [yearText, monthText = '', day = ''] = order.map((index) => parts[index]);
  const year = convertToGregorianYear(Number(yearText));
  const month = String(MONTH_NAMES.indexOf(monthText) + 1 || monthText);
  const isoDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return year >= MIN_YEAR && year <= MAX_YEAR && isIsoDate(isoDate) ? isoDate : null;
}

/** Parses `-24`, `(24)`, `NT$1,200` or `1.200,50`. Returns `null` for any other text. */
export function parseSpreadsheetAmount(text: string): number | null {
  if (/^-?\d{1,9}$/.test(text)) {
    return Number(text);
  }
  const match = AMOUNT_PATTERN.exec(normalizeTypedCode(text).replace(/NTD?|TWD|[$元]/g, ''));
  if (!match) {
    return null;
  }
  const [, sign, integerText = '', fractionText = '0', suffix] = match;
  const amount = Number(`${integerText.replace(/\D/g, '')}.${fractionText}`);
  return sign === '-' || suffix ? -amount : amount;
}

import { ROC_YEAR_OFFSET } from '@/domain/period';

export interface ReceiptFields {
  number: string;
  date: string;
  totalTwd: number;
  buyerTaxId?: string;
}

export interface SampleCode {
  label: string;
  payload: string;
  /** The receipt that the code is printed on. A carrier barcode has none. */
  receipt?: ReceiptFields;
}

export const RIGHT_QR_PAYLOAD = '**茶葉蛋:2:13:御飯糰:1:35:無糖綠茶:1:25:熱美式咖啡:1:45:香蕉:1:18';

const RANDOM_CODE = '4821';
const SELLER_TAX_ID = '01234567';

function formatRocDate(isoDate: string): string {
  const [year, month, day] = isoDate.split('-');
  return `${Number(year) - ROC_YEAR_OFFSET}${month}${day}`;
}

export function buildLeftQrPayload(receipt: ReceiptFields): string {
  const { number, date, totalTwd, buyerTaxId = '00000000' } = receipt;
  const totalHex = totalTwd.toString(16).padStart(8, '0');
  const header = [number, formatRocDate(date), RANDOM_CODE, totalHex, totalHex, buyerTaxId];
  return `${header.join('')}${SELLER_TAX_ID}Zm9yIHRlc3RzIG9ubHkhIQ==:**********:1:1:1:`;
}

export function buildCode39Payload({ number, date }: ReceiptFields): string {
  return `${formatRocDate(date).slice(0, 5)}${number}${RANDOM_CODE}`;
}

function buildSample(
  label: string,
  receipt: ReceiptFields,
  buildPayload = buildLeftQrPayload,
): SampleCode {
  return { label, receipt, payload: buildPayload(receipt) };
}

const LOSING_RECEIPT = { number: 'KA61830294', date: '2026-10-21', totalTwd: 232 };

/** The wins are those of the real 2026-09 and 2026-07 draws, which the development seed holds. */
export const SAMPLE_CODES: SampleCode[] = [
  buildSample('No prize', LOSING_RECEIPT),
  buildSample('Wins 200', { number: 'KA40517005', date: '2026-10-31', totalTwd: 105 }),
  buildSample('Wins 4,000', { number: 'KB31845017', date: '2026-09-01', totalTwd: 218 }),
  buildSample('Wins 10 million', { number: 'KC97606522', date: '2026-09-18', totalTwd: 45 }),
  buildSample('Next draw', { number: 'KC22904816', date: '2026-11-04', totalTwd: 50 }),
  buildSample('Old win', { number: 'JD20417835', date: '2026-08-12', totalTwd: 89 }),
  buildSample('Tax ID', {
    number: 'KK12096005',
    date: '2026-10-09',
    totalTwd: 250,
    buyerTaxId: '87654321',
  }),
  buildSample('Code 39', LOSING_RECEIPT, buildCode39Payload),
  buildSample('Right QR', LOSING_RECEIPT, () => RIGHT_QR_PAYLOAD),
  { label: 'Carrier', payload: '/ABC1234' },
];

import type { IneligibleReason, InvoiceDraft } from '@/domain/invoice';
import { getPeriodId, ROC_YEAR_OFFSET } from '@/domain/period';
import { isIsoDate } from '@/domain/taiwanTime';

export interface ScannedInvoice {
  kind: 'invoice';
  number: string;
  periodId: string;
  date: string | null;
  totalTwd: number | null;
  isPrizeEligible: boolean;
}

/** `continuation` is a receipt's right QR code, which lists items only. */
type ReceiptBarcode = ScannedInvoice | { kind: 'continuation' } | { kind: 'invalid' };

/**
 * The first 53 characters of the left QR code; printers deviate after them. Fields: number, ROC
 * date, random code, sales amount (hex), total (hex), buyer tax ID, seller tax ID.
 */
const QR_HEADER_PATTERN = /^([A-Z]{2}\d{8})(1\d{6}).{4}[\dA-Fa-f]{8}([\dA-Fa-f]{8})(\d{8})\d{8}/;

/** Encoding 3 marks an overseas seller, whose header total is always zero. */
const OVERSEAS_SELLER_PATTERN = /^[^:]*:[^:]*:\d+:\d+:3(:|$)/;

/** Fields: ROC year and a month of the period, number, random code. */
const CODE_39_PATTERN = /^\*?(1\d{4})([A-Z]{2}\d{8})[\dA-Z]{4}\*?$/;

const CONTINUATION_PREFIX = '**';
const PERSONAL_BUYER_TAX_ID = '00000000';

/** Converts `YYYMMDD` with an ROC year to an ISO date, or to null if the date does not exist. */
function parseRocDate(digits: string): string | null {
  const year = Number(digits.slice(0, 3)) + ROC_YEAR_OFFSET;
  const isoDate = `${year}-${digits.slice(3, 5)}-${digits.slice(5)}`;
  return isIsoDate(isoDate) ? isoDate : null;
}

function parseLeftQr(text: string): ScannedInvoice | null {
  const [, number, rocDate, totalHex, buyerTaxId] = QR_HEADER_PATTERN.exec(text) ?? [];
  const date = rocDate && parseRocDate(rocDate);
  if (!number || !date || !totalHex) {
    return null;
  }

  const headerTotal = parseInt(totalHex, 16);
  const totalTwd = headerTotal === 0 && OVERSEAS_SELLER_PATTERN.test(text) ? null : headerTotal;
  const isPrizeEligible = buyerTaxId === PERSONAL_BUYER_TAX_ID && totalTwd !== 0;
  return { kind: 'invoice', number, periodId: getPeriodId(date), date, totalTwd, isPrizeEligible };
}

function parseCode39(text: string): ScannedInvoice | null {
  const [, rocMonth, number] = CODE_39_PATTERN.exec(text) ?? [];
  const monthStart = rocMonth && parseRocDate(`${rocMonth}01`);
  if (!number || !monthStart) {
    return null;
  }

  const periodId = getPeriodId(monthStart);
  return { kind: 'invoice', number, periodId, date: null, totalTwd: null, isPrizeEligible: true };
}

/** Classifies `payload` by its content alone. Never throws. */
export function parseReceiptBarcode(payload: string): ReceiptBarcode {
  // `trim` also removes a byte order mark.
  const text = payload.trim();
  if (text.startsWith(CONTINUATION_PREFIX)) {
    return { kind: 'continuation' };
  }
  return parseLeftQr(text) ?? parseCode39(text) ?? { kind: 'invalid' };
}

function getIneligibleReason(scanned: ScannedInvoice): IneligibleReason | null {
  if (scanned.isPrizeEligible) {
    return null;
  }
  return scanned.totalTwd === 0 ? 'zeroTotal' : 'buyerTaxId';
}

export function buildScannedDraft(scanned: ScannedInvoice): InvoiceDraft {
  return {
    number: scanned.number,
    periodId: scanned.periodId,
    date: scanned.date,
    store: null,
    totalTwd: scanned.totalTwd,
    isPrizeEligible: scanned.isPrizeEligible,
    ineligibleReason: getIneligibleReason(scanned),
    isCloudInvoice: false,
    carrierId: null,
  };
}

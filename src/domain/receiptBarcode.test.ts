import * as fc from 'fast-check';

import { buildCode39Payload, buildLeftQrPayload } from '@dev/scanner/sampleCodes';
import cases from '@test/cases/receipt-barcodes.json';
import { buildInvoice } from '@test/factories/invoice';

import { invoiceSchema } from './invoice';
import { getPeriodId } from './period';
import { buildScannedDraft, parseReceiptBarcode, type ScannedInvoice } from './receiptBarcode';

const RECEIPT = { number: 'KA40517005', date: '2026-10-31', totalTwd: 105 };

const receiptArbitrary = fc.record({
  number: fc.stringMatching(/^[A-Z]{2}\d{8}$/),
  date: fc
    .date({ min: new Date('2011-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
  totalTwd: fc.integer({ min: 1, max: 0xffffffff }),
});

/** Known payloads with one span overwritten, which reach deeper than random text does. */
const corruptedPayloadArbitrary = fc
  .tuple(fc.constantFrom(...cases), fc.nat(60), fc.oneof(fc.string(), fc.nat(999).map(String)))
  .map(
    ([{ payload }, index, text]) =>
      payload.slice(0, index) + text + payload.slice(index + text.length),
  );

describe('parseReceiptBarcode', () => {
  it.each(cases)('parses the case "$name"', ({ payload, expected }) => {
    expect(parseReceiptBarcode(payload)).toEqual(expected);
  });

  it('never throws', () => {
    const payloadArbitrary = fc.oneof(fc.string({ unit: 'binary' }), corruptedPayloadArbitrary);
    fc.assert(
      fc.property(payloadArbitrary, (payload) => {
        expect(() => parseReceiptBarcode(payload)).not.toThrow();
      }),
      { numRuns: 1000 },
    );
  });

  it('accepts only invoices that the stored schema accepts', () => {
    const invoiceArbitrary = corruptedPayloadArbitrary
      .map(parseReceiptBarcode)
      .filter((barcode) => barcode.kind === 'invoice');
    fc.assert(
      fc.property(invoiceArbitrary, (barcode) => {
        expect(
          invoiceSchema.safeParse(buildInvoice(buildScannedDraft(barcode))).error,
        ).toBeUndefined();
      }),
    );
  });

  it('reads the fields of any left QR code', () => {
    fc.assert(
      fc.property(receiptArbitrary, (receipt) => {
        expect(parseReceiptBarcode(buildLeftQrPayload(receipt))).toMatchObject({ ...receipt });
      }),
    );
  });

  it('reads the number and period of any Code 39', () => {
    fc.assert(
      fc.property(receiptArbitrary, (receipt) => {
        expect(parseReceiptBarcode(buildCode39Payload(receipt))).toMatchObject({
          number: receipt.number,
          periodId: getPeriodId(receipt.date),
        });
      }),
    );
  });

  it.each([
    ['a Code 39 with month 13', '11513KA405170054821'],
    ['a Code 39 with month 00', '11500KA405170054821'],
    ['a truncated Code 39', '11510KA4051700548'],
    ['a carrier code', '/ABC1234'],
    ['an empty payload', ''],
  ])('rejects %s', (_name, payload) => {
    expect(parseReceiptBarcode(payload)).toEqual({ kind: 'invalid' });
  });

  it('does not read an item price of 3 as the overseas encoding', () => {
    const payload = `${buildLeftQrPayload({ ...RECEIPT, totalTwd: 0 })}袋:1:3:折扣:1:-3`;
    expect(parseReceiptBarcode(payload)).toMatchObject({ totalTwd: 0, isPrizeEligible: false });
  });
});

describe('buildScannedDraft', () => {
  it.each([
    [null, {}],
    ['zeroTotal', { totalTwd: 0 }],
    ['buyerTaxId', { buyerTaxId: '87654321' }],
  ])('sets ineligibleReason %s for %j', (ineligibleReason, fields) => {
    const barcode = parseReceiptBarcode(buildLeftQrPayload({ ...RECEIPT, ...fields }));
    expect(buildScannedDraft(barcode as ScannedInvoice)).toMatchObject({ ineligibleReason });
  });
});

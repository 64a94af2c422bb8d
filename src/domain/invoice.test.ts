import { buildInvoice } from '@test/factories/invoice';

import { fillMissingFields } from './invoice';

describe('fillMissingFields', () => {
  test('fills only the null fields', () => {
    const invoice = buildInvoice({ store: 'Edited name' });
    const draft = buildInvoice({ store: 'Printed name', totalTwd: 85 });

    expect(fillMissingFields(invoice, draft)).toEqual({ ...invoice, totalTwd: 85 });
  });

  test('applies the ineligibility of the draft', () => {
    const filled = fillMissingFields(buildInvoice(), buildInvoice({ ineligibleReason: 'voided' }));

    expect(filled).toMatchObject({ isPrizeEligible: false, ineligibleReason: 'voided' });
  });

  test('returns an ineligible invoice unchanged for an eligible draft', () => {
    const invoice = buildInvoice({ ineligibleReason: 'buyerTaxId' });

    expect(fillMissingFields(invoice, buildInvoice())).toBe(invoice);
  });
});

import { buildInvoice } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';

import { getInvoiceResult } from './invoiceResult';

const PERIOD = buildPeriod({ cloudPrizeVersion: 'v2' });

function buildOutcome(amountTwd, version = 'v2') {
  return { periodId: '2026-09', number: 'XY12345678', version, amountTwd };
}

describe('a paper invoice', () => {
  test('is pending until the numbers of its period are stored', () => {
    expect(getInvoiceResult(buildInvoice(), undefined, null)).toEqual({ status: 'pending' });
  });

  test('wins with the count of its matching digits', () => {
    expect(getInvoiceResult(buildInvoice({ number: 'AB12305017' }), PERIOD, null)).toEqual({
      status: 'won',
      prize: 'fifth',
      amountTwd: 1_000,
      matchedDigitCount: 4,
      isCloudUnchecked: false,
    });
  });

  test('cannot win while it is ineligible', () => {
    const invoice = buildInvoice({ number: 'AB97606522', ineligibleReason: 'buyerTaxId' });
    expect(getInvoiceResult(invoice, PERIOD, null)).toEqual({
      status: 'ineligible',
      reason: 'buyerTaxId',
    });
  });

  test('cannot win a cloud prize', () => {
    expect(getInvoiceResult(buildInvoice(), PERIOD, buildOutcome(500))).toEqual({
      status: 'notWon',
    });
  });
});

describe('a cloud invoice', () => {
  const invoice = buildInvoice({ isCloudInvoice: true });

  test('has no regular prize until the cloud prizes are checked', () => {
    expect(getInvoiceResult(invoice, PERIOD, null).status).toBe('noRegularPrize');
  });

  test('is not won after both checks', () => {
    expect(getInvoiceResult(invoice, PERIOD, buildOutcome(null)).status).toBe('notWon');
  });

  test.each([
    ['replaced', 'v3'],
    ['withdrawn', null],
  ])('ignores the outcome of lists that were %s', (_description, cloudPrizeVersion) => {
    const period = buildPeriod({ cloudPrizeVersion });
    expect(getInvoiceResult(invoice, period, buildOutcome(500)).status).toBe('noRegularPrize');
  });

  test('keeps its outcome when the lists are removed after the claim window', () => {
    const period = buildPeriod({ cloudPrizeVersion: null, fetchedAt: '2028-03-06T00:00:00.000Z' });
    expect(getInvoiceResult(invoice, period, buildOutcome(500)).status).toBe('won');
  });

  test.each([
    ['AB00000005', 'cloud', 500],
    ['AB12305017', 'fifth', 1_000],
  ])('%s gets the higher of its regular prize and 500 TWD', (number, prize, amountTwd) => {
    expect(getInvoiceResult({ ...invoice, number }, PERIOD, buildOutcome(500))).toMatchObject({
      prize,
      amountTwd,
    });
  });

  test('reports that a cloud prize may still replace its regular prize', () => {
    expect(getInvoiceResult({ ...invoice, number: 'AB00000005' }, PERIOD, null)).toMatchObject({
      prize: 'sixth',
      isCloudUnchecked: true,
    });
  });
});

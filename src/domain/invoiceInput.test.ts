import { buildCarrier } from '@test/factories/carrier';
import { buildInvoice } from '@test/factories/invoice';

import { buildTypedDraft, invoiceFormSchema } from './invoiceInput';

describe('invoiceFormSchema', () => {
  function parseTotal(totalTwd) {
    return invoiceFormSchema.safeParse({ ...buildInvoice(), store: '', totalTwd });
  }

  test.each([
    ['', null],
    ['0', 0],
    ['1200', 1200],
    ['1,200', 1200],
    ['1.000', 1000],
    ['NT$ 85.00', 85],
    ['120 NTD', 120],
    ['８５元', 85],
    ['๑๒๐', 120],
  ])('reads the total %j as %j', (text, expected) => {
    expect(parseTotal(text).data?.totalTwd).toBe(expected);
  });

  test.each(['-5', '12.5', '1,20', 'abc', '12345678901'])('rejects the total %j', (text) => {
    expect(parseTotal(text).success).toBe(false);
  });
});

describe('buildTypedDraft', () => {
  const carrierId = buildCarrier().id;

  test('a date decides the period', () => {
    expect(buildTypedDraft(buildInvoice({ date: '2026-12-31' })).periodId).toBe('2026-11');
  });

  test('assigning a carrier makes a cloud invoice', () => {
    expect(buildTypedDraft(buildInvoice({ carrierId })).isCloudInvoice).toBe(true);
  });

  test('unassigning the carrier makes a paper invoice', () => {
    const previous = buildInvoice({ carrierId, isCloudInvoice: true });
    expect(buildTypedDraft(buildInvoice(), previous).isCloudInvoice).toBe(false);
  });

  test('an imported invoice without a carrier stays a cloud invoice', () => {
    const previous = buildInvoice({ isCloudInvoice: true });
    expect(buildTypedDraft(buildInvoice(), previous).isCloudInvoice).toBe(true);
  });

  test('a total of 0 is ineligible', () => {
    expect(buildTypedDraft(buildInvoice({ totalTwd: 0 })).ineligibleReason).toBe('zeroTotal');
  });

  test('an edit that keeps the total does not revert a scanned zeroTotal', () => {
    const previous = buildInvoice({ totalTwd: 50, ineligibleReason: 'zeroTotal' });
    expect(buildTypedDraft({ ...previous, store: 'Bakery' }, previous).isPrizeEligible).toBe(false);
  });

  test.each([
    ['zeroTotal', true],
    ['voided', false],
  ])(
    'after the total of a %s invoice is edited, isPrizeEligible is %s',
    (ineligibleReason, expected) => {
      const draft = buildTypedDraft(
        buildInvoice({ totalTwd: 50 }),
        buildInvoice({ ineligibleReason }),
      );
      expect(draft.isPrizeEligible).toBe(expected);
    },
  );
});

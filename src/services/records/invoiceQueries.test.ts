import { isWin } from '@/domain/invoiceResult';
import { createTestApp } from '@test/createTestApp';
import { buildInvoice, buildInvoices } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';
import { createSeededApp } from '@test/seedRecords';

test('launch reads no invoice', async () => {
  const { adapters } = await createSeededApp({ invoices: buildInvoices(10) });
  adapters.sqlite.executedStatements.length = 0;

  await createTestApp({ adapters });

  expect(adapters.sqlite.executedStatements.join()).not.toContain('"invoices"');
});

test('listPeriodInvoices returns wins by amount, then the others by date', async () => {
  const { services } = await createSeededApp({
    invoices: [
      buildInvoice({ number: 'AA11111111', date: '2026-10-30' }),
      buildInvoice({ number: 'AB00000005', date: '2026-09-02' }),
      buildInvoice({ number: 'AA22222222', date: '2026-10-01' }),
      buildInvoice({ number: 'AB12305017', date: '2026-09-01' }),
    ],
  });

  const entries = await services.listPeriodInvoices('2026-09');

  expect(entries.map(({ invoice }) => invoice.number)).toEqual([
    'AB12305017',
    'AB00000005',
    'AA11111111',
    'AA22222222',
  ]);
});

describe('getPeriodSummary', () => {
  test('finds the same wins as matching every invoice', async () => {
    const { services } = await createSeededApp({
      invoices: [...buildInvoices(1_000), buildInvoice({ number: 'AB97606522' })],
      periods: [buildPeriod({ extraSixth: ['916'] })],
    });

    const { wins } = await services.getPeriodSummary('2026-09');

    expect(wins).toHaveLength(5);
    expect(wins).toEqual((await services.listPeriodInvoices('2026-09')).filter(isWin));
  });

  test('excludes voided invoices from the spent total', async () => {
    const { services } = await createSeededApp({
      invoices: [
        ...buildInvoices(2, { totalTwd: 40 }),
        buildInvoice({ totalTwd: 900, ineligibleReason: 'voided' }),
      ],
    });

    expect(await services.getPeriodSummary('2026-09')).toMatchObject({
      invoiceCount: 3,
      spentTwd: 80,
    });
  });

  test('counts only the cloud outcomes of the current version', async () => {
    const { services } = await createSeededApp({
      invoices: buildInvoices(3, { isCloudInvoice: true }),
      periods: [buildPeriod({ cloudPrizeVersion: 'v2' })],
    });

    await services.saveCloudPrizeOutcomes([
      { periodId: '2026-09', number: 'ZZ00000000', version: 'v2', amountTwd: 500 },
      { periodId: '2026-09', number: 'ZZ00000001', version: 'v1', amountTwd: 800 },
    ]);

    expect(await services.getPeriodSummary('2026-09')).toMatchObject({
      wonTwd: 500,
      cloudUncheckedCount: 2,
    });
  });
});

describe('listUnclaimedPeriods', () => {
  const periods = [buildPeriod(), buildPeriod({ periodId: '2026-07' })];

  test('returns the nearest deadline first', async () => {
    const invoices = periods.map(({ periodId }) =>
      buildInvoice({ number: 'AB00000005', periodId }),
    );
    const { services } = await createSeededApp({ invoices, periods, now: '2027-01-05T15:59:00Z' });

    expect(await services.listUnclaimedPeriods()).toMatchObject([
      { periodId: '2026-07', unclaimedTwd: 200 },
      { periodId: '2026-09', unclaimedTwd: 200 },
    ]);
  });

  test.each([
    ['claimed', { claimedAt: '2026-12-10T00:00:00.000Z' }],
    ['ineligible', { ineligibleReason: 'buyerTaxId' }],
    ['expired at midnight in Taiwan', { periodId: '2026-07' }],
  ])('omits a matching invoice that is %s', async (_description, overrides) => {
    const invoices = [buildInvoice({ number: 'AB00000005', ...overrides })];
    const { services } = await createSeededApp({ invoices, periods, now: '2027-01-05T16:00:00Z' });

    expect(await services.listUnclaimedPeriods()).toEqual([]);
  });
});

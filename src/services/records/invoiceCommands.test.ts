import { listInvoices } from '@/db/invoiceRepository';
import { listTombstones } from '@/db/tombstoneRepository';
import { setClock } from '@test/clock';
import { buildCarrier } from '@test/factories/carrier';
import { buildInvoice } from '@test/factories/invoice';
import { createSeededApp } from '@test/seedRecords';

const INVOICE = buildInvoice({ claimedAt: '2026-12-10T00:00:00.000Z' });

describe('saveInvoice', () => {
  test('rejects a number that its period already has', async () => {
    const { services } = await createSeededApp({ invoices: [INVOICE] });

    await expect(services.saveInvoice({ ...INVOICE, number: 'xy-12345678' })).rejects.toMatchObject(
      { rule: 'duplicateInvoiceNumber' },
    );
  });

  test('accepts the same number in another period', async () => {
    const { services } = await createSeededApp({ invoices: [INVOICE] });

    await services.saveInvoice({ ...INVOICE, periodId: '2026-11' });

    expect(await services.listInvoicePeriodIds()).toEqual(['2026-11', '2026-09']);
  });

  test.each([
    ['keeps', { store: 'Bakery' }, INVOICE.claimedAt],
    ['removes', { number: 'AB00000005' }, null],
  ])('%s the claimed mark on the edit %j', async (_description, changes, expected) => {
    const { services } = await createSeededApp({ invoices: [INVOICE] });

    await services.saveInvoice({ ...INVOICE, ...changes }, INVOICE.id);

    expect(await services.database.read(listInvoices)).toMatchObject([
      { ...changes, claimedAt: expected },
    ]);
  });

  test('leaves a tombstone for the previous number that is not newer than the invoice', async () => {
    const { services } = await createSeededApp({ invoices: [INVOICE] });

    const saved = await services.saveInvoice({ ...INVOICE, number: 'AB00000005' }, INVOICE.id);

    expect(await services.database.read(listTombstones)).toMatchObject([
      { naturalKey: '2026-09:XY12345678', deletedAt: saved.updatedAt },
    ]);
  });

  test('supersedes the tombstone of its number after the clock was set back', async () => {
    const { services } = await createSeededApp({
      invoices: [INVOICE],
      now: '2027-01-08T04:00:00Z',
    });
    await services.deleteInvoice(INVOICE.id);
    setClock('2027-01-01T00:00:00Z');

    const saved = await services.saveInvoice(INVOICE);

    expect(saved.updatedAt).toBe('2027-01-08T04:00:00.001Z');
    expect(await services.database.read(listTombstones)).toEqual([]);
  });

  test('scans no table', async () => {
    const { services, adapters } = await createSeededApp();
    const { executedStatements, nativeDatabase } = adapters.sqlite;
    executedStatements.length = 0;

    await services.saveInvoice(INVOICE);

    const planSteps = executedStatements.flatMap((sql) => {
      const parameters = (sql.match(/\?/g) ?? []).map(() => 1);
      return nativeDatabase.prepare(`explain query plan ${sql}`).all(parameters);
    });
    expect(planSteps).not.toHaveLength(0);
    expect(planSteps.filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
  });
});

describe('deleteInvoice', () => {
  test('leaves a tombstone that is newer than the invoice', async () => {
    const { services } = await createSeededApp({ invoices: [INVOICE], now: INVOICE.updatedAt });

    await services.deleteInvoice(INVOICE.id);

    expect(await services.database.read(listTombstones)).toMatchObject([
      { deletedAt: '2026-10-01T00:00:00.001Z' },
    ]);
  });

  test('keeps the invoice if the tombstone cannot be written', async () => {
    const { services, adapters } = await createSeededApp({ invoices: [INVOICE] });
    adapters.sqlite.failingStatementPattern = /insert into "tombstones"/;

    await expect(services.deleteInvoice(INVOICE.id)).rejects.toThrow();

    expect(await services.database.read(listInvoices)).toEqual([INVOICE]);
  });
});

describe('restoreInvoice', () => {
  test('restores every field', async () => {
    const { services } = await createSeededApp({ invoices: [INVOICE] });
    await services.deleteInvoice(INVOICE.id);

    await services.restoreInvoice(INVOICE);

    expect(await services.database.read(listInvoices)).toEqual([
      { ...INVOICE, updatedAt: expect.any(String) },
    ]);
  });

  test('keeps an invoice that was saved under the same number meanwhile', async () => {
    const replacement = buildInvoice({ store: 'Bakery' });
    const { services } = await createSeededApp({ invoices: [replacement] });

    await services.restoreInvoice(INVOICE);

    expect(await services.database.read(listInvoices)).toEqual([replacement]);
  });

  test('drops the reference to a carrier that was deleted meanwhile', async () => {
    const { services } = await createSeededApp();

    await services.restoreInvoice({ ...INVOICE, carrierId: buildCarrier().id });

    expect(await services.database.read(listInvoices)).toMatchObject([{ carrierId: null }]);
  });
});

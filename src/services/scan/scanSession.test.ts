import { listInvoices } from '@/db/invoiceRepository';
import { listTombstones } from '@/db/tombstoneRepository';
import type { Invoice } from '@/domain/invoice';
import { buildCode39Payload, buildLeftQrPayload, RIGHT_QR_PAYLOAD } from '@dev/scanner/sampleCodes';
import { buildInvoice } from '@test/factories/invoice';
import { createSeededApp } from '@test/seedRecords';

import { createScanSession } from './scanSession';

const RECEIPT = { number: 'KA61830294', date: '2026-10-21', totalTwd: 232 };
const LEFT_QR = buildLeftQrPayload(RECEIPT);
const CODE_39 = buildCode39Payload(RECEIPT);
const OTHER_QR = buildLeftQrPayload({ ...RECEIPT, number: 'KB00000001' });

async function createSession(invoices: Invoice[] = []) {
  const { services, adapters } = await createSeededApp({ invoices });
  const session = createScanSession(services, adapters.haptics);

  /** An Undo of an unknown id does nothing, but waits for the queued writes. */
  const waitForWrites = () => session.undoScan('');

  return {
    ...session,
    services,
    adapters,
    waitForWrites,
    listStoredInvoices: () => services.database.read(listInvoices),
    async scanPayloads(...payloads: string[]) {
      payloads.forEach(session.handlePayload);
      await waitForWrites();
    },
    undoLatestScan: () => session.undoScan(session.store.getState().scans.at(-1)!.invoice.id),
  };
}

function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

describe('saving', () => {
  it('saves each invoice in its own period, as a paper invoice', async () => {
    const session = await createSession();
    await session.scanPayloads(LEFT_QR, buildLeftQrPayload({ ...RECEIPT, date: '2026-11-04' }));
    expect(await session.listStoredInvoices()).toMatchObject([
      { ...RECEIPT, periodId: '2026-09', isCloudInvoice: false },
      { number: RECEIPT.number, periodId: '2026-11' },
    ]);
  });

  it('neither loses nor doubles receipts that arrive faster than the writes', async () => {
    const session = await createSession();
    const receipts = Array.from({ length: 150 }, (_, index) => ({
      ...RECEIPT,
      number: `KA${10_000_000 + index}`,
    }));
    const payloads = receipts.flatMap((receipt) => [
      buildCode39Payload(receipt),
      buildLeftQrPayload(receipt),
    ]);
    await session.scanPayloads(...payloads, ...payloads);
    expect(await session.listStoredInvoices()).toMatchObject(receipts);
    expect(session.store.getState().scans).toHaveLength(150);
  });

  it('gives one haptic for a receipt that stays in view', async () => {
    const session = await createSession();
    for (let second = 0; second < 10; second += 1) {
      await session.scanPayloads(CODE_39, LEFT_QR, RIGHT_QR_PAYLOAD);
      advanceClock(1_000);
    }
    expect(session.adapters.haptics.notifyTap).toHaveBeenCalledTimes(1);
  });

  it('shows a receipt that returns later as already saved, and counts it once', async () => {
    const session = await createSession();
    await session.scanPayloads(LEFT_QR, OTHER_QR);
    advanceClock(5_000);
    await session.scanPayloads(LEFT_QR);
    expect(session.store.getState().scans).toMatchObject([
      { change: { kind: 'inserted' } },
      { invoice: RECEIPT, change: { kind: 'unchanged' } },
    ]);
  });

  it('fills only the missing fields of a stored invoice', async () => {
    const typedFields = { number: RECEIPT.number, store: 'Bakery', totalTwd: 230 };
    const session = await createSession([buildInvoice(typedFields)]);
    await session.scanPayloads(LEFT_QR);
    expect(await session.listStoredInvoices()).toMatchObject([
      { ...typedFields, date: RECEIPT.date },
    ]);
  });

  it('keeps an invoice ineligible when its Code 39 is read later', async () => {
    const session = await createSession();
    await session.scanPayloads(buildLeftQrPayload({ ...RECEIPT, buyerTaxId: '87654321' }), CODE_39);
    expect(await session.listStoredInvoices()).toMatchObject([
      { isPrizeEligible: false, ineligibleReason: 'buyerTaxId' },
    ]);
  });

  it('does not mark the backup as pending for a scan that adds nothing', async () => {
    const session = await createSession([buildInvoice(RECEIPT)]);
    const { revision } = session.services.revisionStore.getState();
    await session.scanPayloads(LEFT_QR);
    expect(session.services.revisionStore.getState()).toEqual({ revision });
  });

  it('saves without a full table scan', async () => {
    const session = await createSession();
    const { executedStatements, nativeDatabase } = session.adapters.sqlite;
    executedStatements.length = 0;
    await session.scanPayloads(CODE_39, LEFT_QR);
    const queryPlans = executedStatements.flatMap((sql) =>
      nativeDatabase.prepare(`explain query plan ${sql.replaceAll('?', "'1'")}`).all(),
    );
    expect(JSON.stringify(queryPlans)).toContain('SEARCH invoices');
    expect(JSON.stringify(queryPlans)).not.toContain('SCAN');
  });
});

describe('hints', () => {
  it.each([
    ['continuation', [RIGHT_QR_PAYLOAD]],
    ['invalid', ['WIFI:S:cafe;;']],
    ['default', [RIGHT_QR_PAYLOAD, LEFT_QR]],
    ['default', [LEFT_QR, RIGHT_QR_PAYLOAD]],
  ])('shows the %s hint after %j', async (expectedHint, payloads) => {
    const session = await createSession();
    await session.scanPayloads(...payloads);
    expect(session.store.getState().hint).toBe(expectedHint);
  });
});

describe('Undo', () => {
  it('deletes an inserted invoice with a tombstone, also after a second code filled it', async () => {
    const session = await createSession();
    await session.scanPayloads(CODE_39, LEFT_QR);
    await session.undoLatestScan();
    expect(await session.listStoredInvoices()).toEqual([]);
    expect(await session.services.database.read(listTombstones)).toHaveLength(1);
  });

  it('restores the fields of an invoice that was stored before', async () => {
    const invoice = buildInvoice({ number: RECEIPT.number, store: 'Bakery' });
    const session = await createSession([invoice]);
    await session.scanPayloads(CODE_39, LEFT_QR);
    await session.undoLatestScan();
    expect(await session.listStoredInvoices()).toEqual([
      { ...invoice, updatedAt: expect.any(String) },
    ]);
  });

  it('ignores every code of an undone receipt that stays in view', async () => {
    const session = await createSession();
    await session.scanPayloads(LEFT_QR);
    await session.undoLatestScan();
    await session.scanPayloads(LEFT_QR, CODE_39);
    expect(await session.listStoredInvoices()).toEqual([]);
  });

  it('saves an undone receipt that leaves the view and returns', async () => {
    const session = await createSession();
    await session.scanPayloads(LEFT_QR);
    await session.undoLatestScan();
    advanceClock(5_000);
    await session.scanPayloads(LEFT_QR);
    expect(await session.listStoredInvoices()).toMatchObject([RECEIPT]);
  });
});

describe('refreshScans', () => {
  it('drops a scan whose invoice was deleted', async () => {
    const session = await createSession();
    await session.scanPayloads(OTHER_QR, LEFT_QR);
    await session.services.deleteInvoice(session.store.getState().scans[0]!.invoice.id);
    await session.refreshScans();
    expect(session.store.getState().scans).toMatchObject([{ invoice: RECEIPT }]);
  });
});

describe('a failed write', () => {
  async function createSessionWithFailedScans(...payloads: string[]) {
    jest.spyOn(console, 'warn').mockImplementation();
    const session = await createSession();
    session.adapters.sqlite.failingStatementPattern = /insert into "invoices"/;
    await session.scanPayloads(...payloads);
    session.adapters.sqlite.failingStatementPattern = null;
    return session;
  }

  it('keeps one draft per receipt, with the fields of its QR code', async () => {
    const session = await createSessionWithFailedScans(LEFT_QR, CODE_39);
    expect(session.store.getState()).toMatchObject({ scans: [], failedDrafts: [RECEIPT] });
  });

  it('is saved by a retry', async () => {
    const session = await createSessionWithFailedScans(LEFT_QR, OTHER_QR);
    session.retryFailedScans();
    await session.waitForWrites();
    expect(await session.listStoredInvoices()).toHaveLength(2);
    expect(session.store.getState().failedDrafts).toEqual([]);
  });
});

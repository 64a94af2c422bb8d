import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { buildCode39Payload, buildLeftQrPayload, RIGHT_QR_PAYLOAD } from '@dev/scanner/sampleCodes';
import { changeAppState } from '@test/appState';
import type { TestApp } from '@test/createTestApp';
import { buildInvoice } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';
import { renderApp } from '@test/renderApp';
import { createSeededApp, publishPeriods, type SeedRecords } from '@test/seedRecords';
import { pressButton, pressControl } from '@test/userActions';

const LOSING_RECEIPT = { number: 'KA61830294', date: '2026-10-21', totalTwd: 232 };
const WINNING_RECEIPT = { number: 'KA40517005', date: '2026-10-31', totalTwd: 105 };
const LOSING_QR = buildLeftQrPayload(LOSING_RECEIPT);
const WINNING_QR = buildLeftQrPayload(WINNING_RECEIPT);
const WIN_TITLE = 'This receipt won!';

async function openScanner(records?: SeedRecords) {
  const app = await renderApp(await createSeededApp(records));
  await pressButton('Scan');
  await screen.findByText('Aim at the left QR code');
  return app;
}

async function openScannerAndDenyCamera() {
  const app = await renderApp();
  Object.assign(app.adapters.scanner, { permission: 'undetermined', promptDecision: 'denied' });
  await pressButton('Scan');
  await screen.findByText('Allow the camera to scan');
  return app;
}

async function scanPayload({ adapters }: TestApp, payload: string) {
  await act(async () => adapters.scanner.emitScan(payload));
}

describe('ScanScreen', () => {
  it('shows the number, period, total and result of a scan while offline', async () => {
    const app = await openScanner();
    app.server.isReachable = false;
    await scanPayload(app, LOSING_QR);
    expect(await screen.findByText('KA 61830294')).toBeVisible();
    expect(screen.getByText('Sep–Oct · 115年09-10月 · 232 TWD')).toBeVisible();
    expect(screen.getByText('Not won')).toBeVisible();
  });

  it('saves 150 receipts with no tap other than dismissing the wins', async () => {
    const app = await openScanner();
    const numbers = Array.from({ length: 150 }, (_, index) => `KA${10_000_000 + index}`);
    const winningNumbers = [];
    for (const number of numbers) {
      await scanPayload(app, buildLeftQrPayload({ ...LOSING_RECEIPT, number }));
      if (screen.queryByText(WIN_TITLE)) {
        winningNumbers.push(number);
        await pressButton('Next receipt');
      }
    }
    expect(winningNumbers).toEqual(['KA10000005', 'KA10000017']);
    expect(screen.getByText('150')).toBeVisible();
    expect(await app.services.getPeriodSummary('2026-09')).toMatchObject({
      invoiceCount: 150,
      wonTwd: 400,
    });
  });

  it('keeps a win on the screen while later receipts are saved', async () => {
    const app = await openScanner();
    await scanPayload(app, WINNING_QR);
    await scanPayload(app, LOSING_QR);
    expect(await app.services.listPeriodInvoices('2026-09')).toHaveLength(2);
    expect(screen.getByText('200 TWD')).toBeVisible();
    expect(app.adapters.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  it('shows a win whose numbers arrive after the scan', async () => {
    const app = await openScanner({ periods: [] });
    await scanPayload(app, WINNING_QR);
    publishPeriods(app, [buildPeriod()]);
    await act(app.services.refreshPeriods);
    expect(await screen.findByText(WIN_TITLE)).toBeVisible();
  });

  it('stops the camera while the claim steps are open', async () => {
    const app = await openScanner();
    await scanPayload(app, WINNING_QR);
    await pressButton('How to claim');
    expect(await screen.findByText('You receive')).toBeVisible();
    expect(app.adapters.scanner.previewProps).toBeNull();
  });

  it('no longer counts a win that is marked claimed during the session', async () => {
    await scanPayload(await openScanner(), WINNING_QR);
    await pressButton('How to claim');
    await pressButton(/^Mark claimed/);
    await pressButton('Back');
    expect(await screen.findByText('Claimed')).toBeVisible();
    expect(screen.queryByText('200')).toBeNull();
  });

  it('shows each of two consecutive wins', async () => {
    const app = await openScanner();
    await scanPayload(app, WINNING_QR);
    await scanPayload(app, buildLeftQrPayload({ ...WINNING_RECEIPT, number: 'AB12305017' }));
    await pressButton('Next receipt');
    expect(screen.getByText('1,000 TWD')).toBeVisible();
  });

  it('withdraws the win of a Code 39 when the QR code shows a buyer tax ID', async () => {
    const app = await openScanner();
    await scanPayload(app, buildCode39Payload(WINNING_RECEIPT));
    await scanPayload(app, buildLeftQrPayload({ ...WINNING_RECEIPT, buyerTaxId: '87654321' }));
    expect(await screen.findByText(/buyer’s tax ID cannot win/)).toBeVisible();
    expect(screen.queryByText(/200/)).toBeNull();
  });

  it.each([
    ['Expired', { now: '2027-03-06T00:00+08:00' }],
    [
      'Claimed',
      { invoices: [buildInvoice({ ...WINNING_RECEIPT, claimedAt: '2027-01-01T00:00:00.000Z' })] },
    ],
  ])('shows no money to claim for a win that is %s', async (badgeLabel, records) => {
    const app = await openScanner(records);
    await scanPayload(app, WINNING_QR);
    expect(await screen.findByText(badgeLabel)).toBeVisible();
    expect(screen.queryByText(/200/)).toBeNull();
  });

  it('shows the draw date of a pending receipt', async () => {
    const app = await openScanner();
    await scanPayload(app, buildLeftQrPayload({ ...LOSING_RECEIPT, date: '2026-12-31' }));
    expect(await screen.findByText('The draw is on January 25')).toBeVisible();
  });

  it('points from the right QR code to the left one', async () => {
    await scanPayload(await openScanner(), RIGHT_QR_PAYLOAD);
    expect(screen.getByText('Not this QR code. Aim at the one on the left.')).toBeVisible();
  });

  it('removes the latest scan on Undo', async () => {
    const app = await openScanner();
    await scanPayload(app, LOSING_QR);
    await pressButton('Undo');
    expect(await screen.findByText('One receipt after another')).toBeVisible();
    expect(await app.services.listInvoicePeriodIds()).toEqual([]);
  });

  it('reports a failed write and saves the receipt on Retry', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const app = await openScanner();
    app.adapters.sqlite.failingStatementPattern = /insert into "invoices"/;
    await scanPayload(app, LOSING_QR);
    expect(await screen.findByText(/^1 receipt was not saved/)).toBeVisible();
    app.adapters.sqlite.failingStatementPattern = null;
    await pressButton('Retry');
    expect(await screen.findByText('Saved')).toBeVisible();
  });

  it('turns the torch on', async () => {
    const app = await openScanner();
    await pressControl('switch', 'Flashlight');
    expect(app.adapters.scanner.previewProps?.isTorchOn).toBe(true);
  });

  it('restarts a camera that failed on Retry', async () => {
    const app = await openScanner();
    act(() => app.adapters.scanner.previewProps?.onError());
    await pressButton('Retry');
    expect(app.adapters.scanner.previewProps).not.toBeNull();
  });
});

describe('ScanScreen with the camera denied', () => {
  it('offers Settings', async () => {
    await openScannerAndDenyCamera();
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('offers typing', async () => {
    await openScannerAndDenyCamera();
    await pressButton('Type it in instead');
    expect(await screen.findByRole('heading', { name: 'Add invoice' })).toBeVisible();
  });

  it('starts the camera on return from Settings', async () => {
    const { scanner } = (await openScannerAndDenyCamera()).adapters;
    scanner.permission = 'granted';
    await act(async () => changeAppState('active'));
    await waitFor(() => expect(scanner.previewProps).not.toBeNull());
  });
});

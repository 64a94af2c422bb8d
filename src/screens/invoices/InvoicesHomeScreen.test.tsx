import { screen } from '@testing-library/react-native';

import { buildCarrier } from '@test/factories/carrier';
import { buildInvoice } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';
import { renderApp } from '@test/renderApp';
import { createSeededApp } from '@test/seedRecords';
import { pressButton } from '@test/userActions';

const TWO_WINNING_PERIODS = {
  periods: [buildPeriod(), buildPeriod({ periodId: '2026-07' })],
  invoices: [
    buildInvoice({ number: 'AB12305017' }),
    buildInvoice({ number: 'AB00000005', periodId: '2026-07' }),
  ],
};

test('counts down to the next draw', async () => {
  await renderApp();

  expect(await screen.findByText('Monday, January 25')).toBeOnTheScreen();
  expect(screen.getByText('17')).toBeOnTheScreen();
});

test('shows the unclaimed total of all periods with the nearest deadline', async () => {
  await renderApp(await createSeededApp({ ...TWO_WINNING_PERIODS, now: '2027-01-04T04:00:00Z' }));

  expect(await screen.findByText('1,200 TWD to claim')).toBeOnTheScreen();
  expect(screen.getByText('Claim by January 5 · 1 day left')).toBeOnTheScreen();
});

test('does not show an expired win as money to claim', async () => {
  await renderApp(await createSeededApp({ ...TWO_WINNING_PERIODS, now: '2027-03-06T04:00:00Z' }));

  expect(await screen.findAllByText('Expired · 1 invoice')).toHaveLength(2);
  expect(screen.queryByText(/to claim/)).toBeNull();
});

test('shows stored results while the server hangs', async () => {
  const app = await createSeededApp({ invoices: [buildInvoice()] });
  app.server.setHandler('GET /periods', () => new Promise(() => {}));

  await renderApp(app);

  expect(await screen.findByText('Not won · 1 invoice')).toBeOnTheScreen();
});

test('a failed invoice query keeps the barcode and can be retried', async () => {
  const app = await createSeededApp({ carriers: [buildCarrier()], invoices: [buildInvoice()] });
  app.adapters.sqlite.failingStatementPattern = /select distinct "period_id"/;
  await renderApp(app);
  await screen.findByText('Could not read your invoices. Nothing was deleted.');
  expect(screen.getByRole('button', { name: 'Show the barcode of My phone' })).toBeOnTheScreen();

  app.adapters.sqlite.failingStatementPattern = null;
  await pressButton('Retry');

  expect(await screen.findByText('Not won · 1 invoice')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { colors } from '@/theme';
import { buildInvoice } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';
import { renderApp } from '@test/renderApp';
import { createSeededApp, publishPeriods } from '@test/seedRecords';
import { pressButton, pressControl } from '@test/userActions';

const FIFTH_PRIZE = buildInvoice({ number: 'AB12305017' });

async function openResults(records) {
  const app = await renderApp(await createSeededApp(records));
  await pressButton('Check my invoices');
  return app;
}

test('sums the wins', async () => {
  await openResults({
    invoices: [FIFTH_PRIZE, buildInvoice({ number: 'AB00000005' }), buildInvoice()],
  });

  expect(await screen.findByText('2 of 3 invoices won')).toBeOnTheScreen();
  expect(screen.getByText('1,200 TWD')).toBeOnTheScreen();
});

test('marks the matching digits', async () => {
  await openResults({ invoices: [FIFTH_PRIZE] });

  expect(await screen.findByText('5017')).toHaveStyle({ color: colors.prize });
});

test.each([
  ['2026-11-26T04:00:00Z', 'Claim from December 6 to March 5'],
  ['2027-01-08T04:00:00Z', 'Claim by March 5 · 56 days left'],
  ['2027-03-05T15:00:00Z', 'Today is the last day to claim'],
])('at %s the deadline reads "%s"', async (now, expected) => {
  await openResults({ invoices: [FIFTH_PRIZE], now });

  await screen.findByText('How to claim');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('offers no claim after the window has closed', async () => {
  await openResults({ invoices: [FIFTH_PRIZE], now: '2027-03-05T16:00:00Z' });

  await screen.findByText('The time to claim ended on Mar 5, 2027');
  expect(screen.queryByText(/How to claim|Mark claimed/)).toBeNull();
});

test.each([
  ['No invoices for these months', []],
  ['No win this time', [buildInvoice()]],
  ['No regular prize', [buildInvoice({ isCloudInvoice: true })]],
])('shows "%s" with the winning numbers', async (expected, invoices) => {
  await openResults({ invoices });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByText('97606522')).toBeOnTheScreen();
});

test('names the draw date of a period that is not drawn yet', async () => {
  await openResults();

  await pressControl('radio', 'Nov–Dec');

  expect(await screen.findByText(/come out on Monday, January 25/)).toBeOnTheScreen();
});

test('Retry fetches missing numbers and matches the invoices', async () => {
  const app = await openResults({ invoices: [FIFTH_PRIZE], periods: [] });
  await screen.findByText('No winning numbers yet');

  publishPeriods(app, [buildPeriod()]);
  await pressButton('Retry');

  expect(await screen.findByText('Fifth prize, 1,000 TWD')).toBeOnTheScreen();
});

test('offline, shows the stored numbers with their date', async () => {
  const { adapters } = await openResults();

  act(() => adapters.network.setConnected(false));

  expect(await screen.findByText('Offline · as of Jan 8, 12:00')).toBeOnTheScreen();
  expect(screen.getByText('97606522')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildInvoice } from '@test/factories/invoice';
import { renderApp } from '@test/renderApp';
import { createSeededApp } from '@test/seedRecords';
import { flushUpdates, pressButton } from '@test/userActions';

async function openClaim(overrides, now) {
  const invoices = [buildInvoice({ number: 'AB12305017', ...overrides })];
  await renderApp(await createSeededApp({ invoices, now }));
  await pressButton('Check my invoices');
  await pressButton(/^AB \d{8}/);
  await screen.findByRole('button', { name: 'Edit invoice' });
}

test.each([
  ['AB12305017', '996 TWD', ['Stores', 'Credit cooperatives', 'Banks']],
  ['AB11096005', '7,960 TWD', ['Credit cooperatives', 'Banks']],
  ['AB02096005', '159,200 TWD', ['Banks']],
])('%s pays %s at %j', async (number, expectedPayout, expectedVenues) => {
  await openClaim({ number });

  const venues = screen.getAllByText(/^(Stores|Credit cooperatives|Banks)$/);
  expect(screen.getByText(expectedPayout)).toBeOnTheScreen();
  expect(venues.map(({ props }) => props.children)).toEqual(expectedVenues);
});

test('a paper win says to keep the receipt and warns of fraud', async () => {
  await openClaim();

  expect(screen.getByText(/Keep the paper receipt/)).toBeOnTheScreen();
  expect(screen.getByText(/fake prize messages/)).toBeOnTheScreen();
});

test('a cloud win has the cloud steps', async () => {
  await openClaim({ isCloudInvoice: true });

  expect(screen.getByText('1. Check your bank account')).toBeOnTheScreen();
  expect(screen.queryByText(/Keep the paper receipt/)).toBeNull();
});

test('an expired win shows no payout or steps', async () => {
  await openClaim({}, '2027-03-06T04:00:00Z');

  expect(screen.queryByText(/You receive|How to claim|Mark claimed/)).toBeNull();
});

test('the claimed mark can be removed', async () => {
  await openClaim();

  await pressButton('Mark claimed: AB12305017');
  await pressButton('Mark not claimed: AB12305017');

  expect(await screen.findByText('How to claim')).toBeOnTheScreen();
});

test('opens the phrase for the counter', async () => {
  await openClaim();

  await pressButton(/Show this/);

  expect(await screen.findByText('我要兌獎')).toBeOnTheScreen();
});

test('"Find the nearest one" opens the map with the store filter', async () => {
  await openClaim();

  await pressButton(/Find the nearest one/);
  await flushUpdates();

  expect(await screen.findByRole('radio', { name: /^Store/ })).toBeChecked();
});

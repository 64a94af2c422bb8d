import { screen } from '@testing-library/react-native';

import { buildInvoice, buildInvoices } from '@test/factories/invoice';
import { renderApp } from '@test/renderApp';
import { createSeededApp } from '@test/seedRecords';
import { fillField, pressButton, pressControl } from '@test/userActions';

async function openList(invoices) {
  await renderApp(await createSeededApp({ invoices }));
  await pressButton(/Sep–Oct 2026/);
  await screen.findByText('TWD spent');
}

test('shows the totals of the period', async () => {
  await openList([
    buildInvoice({ totalTwd: 1_200 }),
    buildInvoice({ number: 'AB00000005', totalTwd: 85 }),
  ]);

  expect(screen.getByText('1,285')).toBeOnTheScreen();
  expect(screen.getByText('200')).toBeOnTheScreen();
});

test('says why an invoice with a matching number cannot win', async () => {
  await openList([buildInvoice({ number: 'AB00000005', ineligibleReason: 'buyerTaxId' })]);

  expect(screen.getByText('An invoice with a buyer’s tax ID cannot win')).toBeOnTheScreen();
  expect(screen.queryByText(/Sixth prize/)).toBeNull();
});

test('an unchecked cloud invoice reads "No regular prize"', async () => {
  await openList([buildInvoice({ isCloudInvoice: true })]);

  expect(screen.getByText('No regular prize')).toBeOnTheScreen();
  expect(screen.getByText('Cloud prizes not checked yet')).toBeOnTheScreen();
});

test('search filters the rows', async () => {
  await openList([buildInvoice({ store: 'Bakery' }), ...buildInvoices(2)]);

  await pressButton('Search');
  await fillField('Number or store', 'bak');

  expect(await screen.findByText('XY 12345678')).toBeOnTheScreen();
  expect(screen.queryByText(/^ZZ/)).toBeNull();
});

test('a period older than a year is reachable by a chip with its year', async () => {
  await openList([buildInvoice(), buildInvoice({ number: 'AA11111111', periodId: '2024-09' })]);

  await pressControl('radio', 'Sep–Oct 2024');

  expect(await screen.findByText('AA 11111111')).toBeOnTheScreen();
});

test('mounts a bounded number of 2,000 rows', async () => {
  await openList(buildInvoices(2_000));

  expect(screen.getAllByText(/^ZZ/).length).toBeLessThan(30);
});

test('shows the new result after an edit', async () => {
  await openList([buildInvoice()]);

  await pressButton(/XY 12345678/);
  await fillField('Invoice number', 'AB00000005');
  await pressButton('Save');

  expect(await screen.findByText('Sixth prize, 200 TWD')).toBeOnTheScreen();
});

test('Undo restores a deleted invoice', async () => {
  await openList([buildInvoice()]);
  await pressButton(/XY 12345678/);
  await pressButton('Delete invoice');
  await pressButton('Delete');
  await screen.findByText('No invoices for these months');

  await pressButton('Undo');

  expect(await screen.findByText('XY 12345678')).toBeOnTheScreen();
});

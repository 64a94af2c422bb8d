import { screen, waitFor } from '@testing-library/react-native';

import type { TestApp } from '@test/createTestApp';
import { buildDownloadExport, readSampleExport } from '@test/factories/carrierExport';
import { buildInvoice, buildInvoices } from '@test/factories/invoice';
import type { FakeFilePicker } from '@test/fakes/FakeFilePicker';
import { renderApp } from '@test/renderApp';
import { createSeededApp } from '@test/seedRecords';
import { flushUpdates, pressButton, pressControl } from '@test/userActions';

const SAVED_NUMBER = 'XY12345678';

let app: TestApp;

async function chooseFile(selection: FakeFilePicker['selection']) {
  const invoices = [buildInvoice({ number: SAVED_NUMBER, isCloudInvoice: true })];
  app = await renderApp(await createSeededApp({ invoices }));
  app.adapters.filePicker.selection = selection;
  await pressButton(/Import carrier invoices/);
  await pressButton('Choose the file');
  await flushUpdates();
}

test('shows the results after an import', async () => {
  await chooseFile(readSampleExport('download'));

  await pressButton('Import 4 invoices');

  expect(await screen.findByText('4 invoices imported')).toBeOnTheScreen();
  expect(await screen.findByText('4,000 TWD to claim')).toBeOnTheScreen();
});

test('the preview says why an invoice is skipped', async () => {
  await chooseFile(readSampleExport('monthly'));

  await pressControl('radio', 'Skipped: 1');

  expect(await screen.findByText('The store canceled this invoice')).toBeOnTheScreen();
});

test('offers no import when every invoice is saved', async () => {
  await chooseFile(buildDownloadExport([{ number: SAVED_NUMBER }]));

  expect(await screen.findByText('This file has nothing new to import.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Already saved: 1' })).toBeChecked();
});

test('offers an update when the file voids a saved invoice', async () => {
  await chooseFile(buildDownloadExport([{ number: SAVED_NUMBER, status: '作廢' }]));

  await pressButton('Update 1 saved invoice');

  expect(await screen.findByText('Your invoices are up to date')).toBeOnTheScreen();
});

test('a long preview mounts a bounded number of rows', async () => {
  await chooseFile(buildDownloadExport(buildInvoices(1000).map(({ number }) => ({ number }))));

  expect((await screen.findAllByText(/^ZZ /)).length).toBeLessThan(50);
});

test.each([
  [/larger than 10 MB/, new Uint8Array(10 * 1024 * 1024 + 1)],
  [/could not be opened/, new Error('Permission denied')],
  [/save it as “CSV UTF-8”/, Uint8Array.of(0xb5, 0x6f, 0xb2, 0xbc)],
  [/In the date 03\/10\/2026/, buildDownloadExport([{ date: '03/10/2026' }])],
])('names the cause %s of a rejected file', async (expectedMessage, selection) => {
  await chooseFile(selection);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('stays on the guide when the picker is canceled', async () => {
  await chooseFile(null);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Choose the file' })).toBeEnabled(),
  );
});

test('a failed write is shown and can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await chooseFile(readSampleExport('monthly'));
  app.adapters.sqlite.failingStatementPattern = /insert into "invoices"/;
  await pressButton('Import 2 invoices');
  await screen.findByText(/Could not save/);
  app.adapters.sqlite.failingStatementPattern = null;

  await pressButton('Import 2 invoices');

  expect(await screen.findByText('2 invoices imported')).toBeOnTheScreen();
});

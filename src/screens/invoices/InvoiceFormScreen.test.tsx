import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { listInvoices } from '@/db/invoiceRepository';
import { buildCarrier } from '@test/factories/carrier';
import { renderApp } from '@test/renderApp';
import { createSeededApp } from '@test/seedRecords';
import { fillField, pressButton, pressControl } from '@test/userActions';

let app;

async function selectDate(date) {
  await pressButton('Date: Choose a date');
  await fillField('Choose a date', date);
}

async function saveNumber(number) {
  await fillField('Invoice number', number);
  await pressButton('Save');
}

async function readSavedInvoices() {
  await screen.findByText(/saved\. You can type the next one/);
  return app.services.database.read(listInvoices);
}

beforeEach(async () => {
  app = await renderApp(await createSeededApp({ carriers: [buildCarrier()] }));
  await pressButton('Type in');
  await screen.findByLabelText('Invoice number');
});

test('requires a period', async () => {
  await saveNumber('XY12345678');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Choose the months/);
});

describe('with a period selected', () => {
  beforeEach(() => pressControl('radio', '115年09-10月'));

  test('adds several invoices in a row and shows each result', async () => {
    await saveNumber('xy-12345678');
    await screen.findByText('Not won');
    await saveNumber('AB00000005');

    expect(await screen.findByText('Sixth prize, 200 TWD')).toBeOnTheScreen();
    expect(await readSavedInvoices()).toHaveLength(2);
  });

  test('shows a format error and keeps the text', async () => {
    await saveNumber('1234');

    expect(await screen.findByRole('alert')).toHaveTextContent(/2 letters and 8 digits/);
    expect(screen.getByDisplayValue('1234')).toBeOnTheScreen();
  });

  test('a number refused as a duplicate can be saved in another period', async () => {
    await saveNumber('XY12345678');
    await screen.findByText('Not won');
    await saveNumber('XY12345678');
    await screen.findByText('You already saved this number for these months');

    await pressControl('radio', '115年11-12月');
    await pressButton('Save');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('a date selects its period', async () => {
    await selectDate('2026-12-31');

    expect(screen.getByRole('radio', { name: '115年11-12月' })).toBeChecked();
  });

  test('selecting another period clears the date', async () => {
    await selectDate('2026-10-31');
    await pressControl('radio', '115年11-12月');
    await saveNumber('XY12345678');

    expect(await readSavedInvoices()).toMatchObject([{ periodId: '2026-11', date: null }]);
  });

  test('selecting a carrier saves a cloud invoice', async () => {
    await pressControl('radio', 'My phone');
    await saveNumber('XY12345678');

    expect(await readSavedInvoices()).toMatchObject([{ isCloudInvoice: true }]);
  });

  test('a failed write is shown and keeps the text', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    app.adapters.sqlite.failingStatementPattern = /insert into "invoices"/;

    await saveNumber('XY12345678');

    expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('XY12345678')).toBeOnTheScreen();
  });

  test('returns to a covered form to ask before discarding its typed number', async () => {
    await saveNumber('AB00000005');
    await fillField('Invoice number', 'XY1234');
    await pressButton(/Sixth prize, 200 TWD/);

    await pressButton(/Go to a convenience store/);

    expect(await screen.findByText('Leave without saving?')).toBeVisible();
    expect(screen.queryByText('Your prize')).toBeNull();
  });

  test('the unfocused home screen does not query after a save', async () => {
    app.adapters.sqlite.executedStatements.length = 0;

    await saveNumber('XY12345678');
    await screen.findByText('Not won');

    expect(app.adapters.sqlite.executedStatements.join()).not.toContain('select distinct');
  });
});

test('asks before discarding a typed number', async () => {
  await fillField('Invoice number', 'XY1234');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('an open sheet does not cover the screen of a quick action', async () => {
  await fillField('Invoice number', 'XY1234');
  await pressButton('Back');

  await act(async () => app.adapters.quickActions.openPath('scan'));

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});

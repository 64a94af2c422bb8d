import { screen, waitFor } from '@testing-library/react-native';

import { createTestApp, type TestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';

let app: TestApp;

async function submitForm(label: string, code: string) {
  await fillField('Label', label);
  await fillField('Carrier code', code);
  await pressButton('Save');
}

async function openAddForm() {
  await renderApp(app);
  await pressButton('Add carrier');
}

async function openEditForm() {
  await renderApp(app);
  await pressButton('Show the barcode of Work');
  await pressButton('Edit carrier');
}

function listCarriers() {
  return app.services.recordsStore.getState().carriers;
}

beforeEach(async () => {
  app = await createTestApp();
  await app.services.saveCarrier({ label: 'Work', code: '/ABC1234', isDefault: true });
});

test('saves a lowercase code in uppercase', async () => {
  await openAddForm();

  await submitForm('Home', '/ab12.+-');

  await screen.findByRole('button', { name: 'Show the barcode of Home' });
  expect(listCarriers()[1]).toMatchObject({ label: 'Home', code: '/AB12.+-', isDefault: false });
});

test.each([
  ['Home', 'AB1234', 'A code is “/” followed by 7 letters, digits or . + -'],
  ['Home', '/abc1234', 'You already saved this code'],
  [' ', '/AB12.+-', 'Enter a label of 1 to 20 characters'],
  ['x'.repeat(21), '/AB12.+-', 'Enter a label of 1 to 20 characters'],
])('rejects the label "%s" with the code %s', async (label, code, expectedError) => {
  await openAddForm();

  await submitForm(label, code);

  expect(await screen.findByText(expectedError)).toBeVisible();
  expect(listCarriers()).toHaveLength(1);
});

test('moves the default to the new carrier', async () => {
  await openAddForm();

  await pressControl('switch', /Use as default/);
  await submitForm('Home', '/AB12.+-');

  await screen.findByRole('button', { name: 'Show the barcode of Home' });
  expect(listCarriers().filter(({ isDefault }) => isDefault)).toMatchObject([{ label: 'Home' }]);
});

test('keeps the typed input when the write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openAddForm();
  app.adapters.sqlite.failingStatementPattern = /insert into "carriers"/;

  await submitForm('Home', '/AB12.+-');

  expect(await screen.findByText(/Could not save/)).toBeVisible();
  expect(screen.getByLabelText('Carrier code')).toHaveDisplayValue('/AB12.+-');
});

test('asks before typed input is discarded', async () => {
  await openAddForm();
  await fillField('Carrier code', '/AB');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

test('offers no form for an eleventh carrier', async () => {
  for (let index = 1; index < 10; index += 1) {
    await app.services.saveCarrier({ label: 'Extra', code: `/EXTRA0${index}`, isDefault: false });
  }

  await openAddForm();

  expect(await screen.findByText(/You can save up to 10 carriers/)).toBeVisible();
});

test('renames a carrier without reporting its own code as a duplicate', async () => {
  await openEditForm();

  await submitForm('Factory', '/ABC1234');

  await waitFor(() => expect(listCarriers()).toMatchObject([{ label: 'Factory' }]));
});

test('deletes a carrier after the confirmation', async () => {
  await openEditForm();

  await pressButton('Delete carrier');
  await pressButton('Delete');

  await screen.findByRole('tab', { name: 'Invoices' });
  expect(listCarriers()).toEqual([]);
});

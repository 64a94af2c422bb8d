import { screen } from '@testing-library/react-native';

import {
  createBackedUpPhone,
  createPhone,
  createSecondPhone,
  listCarrierCodes,
} from '@test/accountTestApp';
import { setClock } from '@test/clock';
import type { TestApp } from '@test/createTestApp';
import { buildCarriers } from '@test/factories/recordSet';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

async function openAccount(app: TestApp, buttonName: string) {
  await renderApp(app);
  await pressControl('tab', 'More');
  await pressButton(buttonName);
}

async function openRestoreOptions(cloudCarrierCount: number) {
  const phone = await createSecondPhone(
    { carriers: buildCarriers(cloudCarrierCount, 'CLOUD0') },
    { carriers: buildCarriers(1, 'LOCAL0') },
  );
  await openAccount(phone, 'Choose what to keep');
  return phone;
}

beforeEach(() => setClock());

test('signing in with a listed provider shows the time of the first backup', async () => {
  const phone = await createPhone();
  await phone.addCarrier('/LOCAL01');
  await openAccount(phone, 'Sign in');

  await pressButton('Continue with Google');

  expect(await screen.findByText('Last backup: Jan 8, 12:00')).toBeOnTheScreen();
});

test('a sign-in without a network shows an inline message', async () => {
  const phone = await createPhone();
  await openAccount(phone, 'Sign in');
  await screen.findByText('Continue with Google');
  phone.server.isReachable = false;

  await pressButton('Continue with Google');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your internet connection/);
});

test('a deployment without providers says so', async () => {
  const phone = await createPhone();
  phone.server.setHandler('GET /auth/providers', () => ({ body: [] }));

  await openAccount(phone, 'Sign in');

  expect(await screen.findByText('Sign-in is not available yet.')).toBeOnTheScreen();
});

test('replace waits for a confirmation that shows the counts of both sides', async () => {
  const phone = await openRestoreOptions(2);

  await pressButton(/Replace this phone’s data/);
  expect(screen.getAllByLabelText('Carriers: 1 on this phone, 2 in the cloud')).toHaveLength(2);
  expect(listCarrierCodes(await phone.readRecords())).toEqual(['/LOCAL00']);

  await pressButton('Replace');
  await screen.findByText('Your data was restored');
  expect(listCarrierCodes(await phone.readRecords())).toEqual(['/CLOUD00', '/CLOUD01']);
});

test('a merge of 11 carriers is enabled once the user has deselected one', async () => {
  await openRestoreOptions(10);
  await pressButton(/Merge/);
  expect(await screen.findByRole('button', { name: 'Keep these and merge' })).toBeDisabled();

  await pressControl('checkbox', /CLOUD09/);

  expect(screen.getByRole('button', { name: 'Keep these and merge' })).toBeEnabled();
});

test('cancelling the deletion sheet sends no request', async () => {
  const phone = await createBackedUpPhone();
  await openAccount(phone, 'Account');

  await pressButton(/Delete my cloud data/);
  await pressButton('Cancel');

  expect(phone.server.listRequests('DELETE /account')).toEqual([]);
});

test('clearing warns of changes that are not backed up', async () => {
  const phone = await createBackedUpPhone();
  await phone.addCarrier('/LOCAL01');
  await openAccount(phone, 'Account');

  await pressButton(/Clear this device/);

  expect(screen.getByText(/not backed up yet will be lost/)).toBeOnTheScreen();
});

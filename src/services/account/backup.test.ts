import { AxiosError } from 'axios';

import { readAccountState, updateAccountState } from '@/db/accountStateRepository';
import {
  createBackedUpPhone,
  createPhone,
  createSecondPhone,
  listCarrierCodes,
} from '@test/accountTestApp';
import { buildCarrier } from '@test/factories/carrier';
import { buildInvoice } from '@test/factories/invoice';
import { buildErrorResponse } from '@test/fakes/FakeAccountApi';

/** Returns a phone whose last upload was followed by one from another phone. */
async function createOutdatedPhone() {
  const phone = await createBackedUpPhone();
  const otherPhone = await createPhone(phone.api);
  await otherPhone.addCarrier('/OTHER01');
  await otherPhone.signIn();
  await otherPhone.services.overwriteCloudCopy();
  return { phone, otherPhone };
}

test('the first sign-in backs up the existing records', async () => {
  const phone = await createBackedUpPhone();

  expect(phone.api.findBackup()?.document).toMatchObject(await phone.readRecords());
  expect(phone.getStatus()).toBe('upToDate');
});

test('an empty phone creates no backup', async () => {
  const phone = await createBackedUpPhone({});

  expect(phone.api.findBackup()).toBeUndefined();
  expect(phone.getStatus()).toBe('empty');
});

test('an empty phone cannot erase a backup', async () => {
  const phone = await createSecondPhone();

  await phone.services.sendPendingRequests();
  await phone.services.backUpNow();

  expect(phone.server.listRequests('PUT /backup')).toEqual([]);
  expect(phone.getStatus()).toBe('paused');
});

test('nothing is uploaded until the cloud could be checked', async () => {
  const phone = await createPhone();
  await phone.addCarrier('/LOCAL01');
  phone.server.setHandler('GET /backup', () => ({ status: 404, body: '<html></html>' }));

  await phone.signIn();
  await phone.services.backUpNow();

  expect(phone.server.listRequests('PUT /backup')).toEqual([]);
});

test('a 409 pauses backups and presents the cloud copy', async () => {
  const { phone } = await createOutdatedPhone();

  expect(await phone.services.backUpNow()).toBe(false);

  expect(phone.getStatus()).toBe('paused');
  expect(listCarrierCodes(phone.getState().cloudCopy?.records)).toEqual(['/OTHER01']);
});

test('the pause survives a restart', async () => {
  const phone = await createSecondPhone();

  expect((await createPhone(phone.api, phone.adapters)).getStatus()).toBe('paused');
});

test('overwriting replaces the presented cloud copy', async () => {
  const { phone } = await createOutdatedPhone();
  await phone.services.backUpNow();

  await phone.services.overwriteCloudCopy();

  expect(listCarrierCodes(phone.api.findBackup()?.document)).toEqual(['/CLOUD01']);
});

test('overwriting keeps a revision that arrived after the presented one', async () => {
  const { phone, otherPhone } = await createOutdatedPhone();
  await phone.services.backUpNow();
  await otherPhone.services.backUpNow();

  expect(await phone.services.overwriteCloudCopy()).toBe(false);

  expect(listCarrierCodes(phone.api.findBackup()?.document)).toEqual(['/OTHER01']);
});

test('an upload whose response was lost causes no conflict', async () => {
  const phone = await createBackedUpPhone();
  phone.server.setHandler('PUT /backup', (request) => {
    phone.api.handlers['PUT /backup'](request);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
  await phone.services.backUpNow();
  const restarted = await createPhone(phone.api, phone.adapters);
  await restarted.addCarrier('/LOCAL01');

  await restarted.services.backUpNow();

  expect(listCarrierCodes(phone.api.findBackup()?.document)).toEqual(['/CLOUD01', '/LOCAL01']);
});

test("a transferred database does not treat the previous phone's upload as its own", async () => {
  const { adapters, api, server, services } = await createBackedUpPhone();
  server.setHandler('PUT /backup', (request) => ({
    ...api.handlers['PUT /backup'](request),
    status: 504,
  }));
  await services.backUpNow();
  const newPhone = await createPhone(api, { sqlite: adapters.sqlite });
  await newPhone.services.sendPendingRequests();

  await newPhone.signIn();

  expect(newPhone.getStatus()).toBe('paused');
});

test('a database snapshot from before a retried upload does not overwrite that upload', async () => {
  const phone = await createBackedUpPhone();
  const { adapters, api, server, services } = phone;
  server.setHandler('PUT /backup', () => buildErrorResponse(503, 'service_unavailable'));
  await services.backUpNow();
  const snapshotState = await services.database.read(readAccountState);
  const snapshotRecords = await phone.readRecords();
  api.installHandlers(server);
  await phone.addCarrier('/LOCAL01');
  await services.backUpNow();
  await phone.writeRecords(snapshotRecords);
  await services.database.transaction((executor) => updateAccountState(executor, snapshotState));

  await (await createPhone(api, adapters)).services.backUpNow();

  expect(listCarrierCodes(api.findBackup()?.document)).toEqual(['/CLOUD01', '/LOCAL01']);
});

test('an expired access token does not make the app send the document twice', async () => {
  const { api, server, services } = await createBackedUpPhone();
  const previousUploadCount = server.listRequests('PUT /backup').length;
  api.expireAccessTokens();

  expect(await services.backUpNow()).toBe(true);

  expect(server.listRequests('PUT /backup')).toHaveLength(previousUploadCount + 1);
});

test('signing in again to an unchanged backup needs no confirmation', async () => {
  const phone = await createBackedUpPhone();
  await phone.services.signOut();

  await phone.signIn();

  expect(phone.getStatus()).toBe('upToDate');
});

test('a phone that was emptied while signed out cannot erase the backup', async () => {
  const phone = await createBackedUpPhone();
  await phone.services.signOut();
  await phone.writeRecords({});

  await phone.signIn();
  await phone.services.backUpNow();

  expect(listCarrierCodes(phone.api.findBackup()?.document)).toEqual(['/CLOUD01']);
  expect(phone.getStatus()).toBe('paused');
});

test("another account's tombstones are not uploaded without asking", async () => {
  const carrier = buildCarrier();
  const phone = await createBackedUpPhone({ carriers: [carrier] });
  await phone.services.deleteCarrier(carrier.id);
  await phone.services.signOut();
  await phone.signIn('roommate@example.com');
  await phone.addCarrier('/LOCAL01');

  await phone.services.backUpNow();

  expect(phone.api.findBackup('roommate@example.com')?.document.tombstones).toEqual([]);
});

test('records of another account are uploaded only after the user agrees', async () => {
  const phone = await createBackedUpPhone();
  await phone.services.signOut();
  await phone.signIn('roommate@example.com');
  await phone.services.backUpNow();
  expect(phone.api.findBackup('roommate@example.com')).toBeUndefined();

  await phone.services.overwriteCloudCopy();

  expect(phone.api.findBackup('roommate@example.com')?.revision).toBe(1);
});

test('records that could not be restored do not replace the cloud copy', async () => {
  const phone = await createBackedUpPhone();
  await phone.writeRecords({ invoices: [buildInvoice({ updatedAt: 'invalid' })] });

  expect(await phone.services.backUpNow()).toBe(false);

  expect(phone.api.findBackup()?.revision).toBe(1);
});

test('an edit made during an upload stays pending', async () => {
  const phone = await createBackedUpPhone();
  const backup = phone.services.backUpNow();
  const sendResponse = await phone.holdRequest('PUT /backup');

  await phone.addCarrier('/LOCAL01');
  sendResponse();
  await backup;

  expect(phone.getStatus()).toBe('pending');
});

test.each([
  ['tooLarge', buildErrorResponse(413, 'backup_too_large')],
  ['network', { body: '<html>Captive portal</html>' }],
])('a failure with the reason %s keeps the change pending', async (reason, response) => {
  const phone = await createBackedUpPhone();
  await phone.addCarrier('/LOCAL01');
  phone.server.setHandler('PUT /backup', () => response);

  await phone.services.backUpNow();

  expect(phone.getState().failure).toEqual({ operation: 'backup', reason });
  expect(phone.getStatus()).toBe('pending');
});

test('leaving the screen dismisses a failed backup when no change is pending', async () => {
  const phone = await createBackedUpPhone();
  phone.server.isReachable = false;
  await phone.services.backUpNow();

  phone.services.dismissFailure();

  expect(phone.getState().failure).toBeNull();
});

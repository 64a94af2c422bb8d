import { createBackedUpPhone, createPhone, listCarrierCodes } from '@test/accountTestApp';

async function createPhoneWithPendingDeletion() {
  const phone = await createBackedUpPhone();
  phone.server.setHandler('DELETE /account', () => ({ body: '<html>Captive portal</html>' }));
  await phone.services.deleteCloudData();
  return phone;
}

test('deletion removes the cloud copy, signs out and keeps the local records', async () => {
  const phone = await createBackedUpPhone();

  await phone.services.deleteCloudData();

  expect(phone.api.backups.size).toBe(0);
  expect(phone.getState()).toMatchObject({ account: null, signOutReason: 'deleted' });
  expect(listCarrierCodes(await phone.readRecords())).toEqual(['/CLOUD01']);
});

test('deletion names the language of the confirmation mail', async () => {
  const { server, services } = await createBackedUpPhone();
  await services.updateSettings({ language: 'th' });

  await services.deleteCloudData();

  expect(server.listRequests('DELETE /account')).toMatchObject([{ query: { language: 'th' } }]);
});

test('a deletion that the API did not confirm is not shown as done', async () => {
  const phone = await createPhoneWithPendingDeletion();

  expect(phone.getStatus()).toBe('deletionPending');
  expect(phone.getState().signOutReason).toBeNull();
});

test('no backup runs while a deletion is pending', async () => {
  const phone = await createPhoneWithPendingDeletion();
  await phone.addCarrier('/LOCAL01');

  await phone.services.sendPendingRequests();
  await phone.services.backUpNow();

  expect(phone.api.findBackup()?.revision).toBe(1);
});

test.each(['sendPendingRequests', 'signOut', 'clearDevice'] as const)(
  'a pending deletion outlives %s and is sent on the next start',
  async (methodName) => {
    const phone = await createPhoneWithPendingDeletion();
    await phone.services[methodName]();
    const restarted = await createPhone(phone.api, phone.adapters);

    await restarted.services.sendPendingRequests();

    expect(phone.api.backups.size).toBe(0);
    expect(restarted.getState()).toMatchObject({ pendingDeletion: null, signOutReason: 'deleted' });
    expect(phone.adapters.sessionStorage.value).toBeNull();
  },
);

test('a sign-in cannot replace the credential of a pending deletion', async () => {
  const phone = await createPhoneWithPendingDeletion();
  await phone.services.signOut();
  const expectedCredential = phone.adapters.sessionStorage.value;

  await phone.signIn('roommate@example.com');

  expect(phone.adapters.sessionStorage.value).toBe(expectedCredential);
});

test('a refused credential is reported as not deleted', async () => {
  const phone = await createBackedUpPhone();
  phone.api.revokeSessions();

  await phone.services.deleteCloudData();

  expect(phone.getState()).toMatchObject({ account: null, signOutReason: 'deletionRefused' });
});

test('deleted records are not uploaded to the new account without asking', async () => {
  const phone = await createBackedUpPhone();
  await phone.services.deleteCloudData();

  await phone.signIn();

  expect(phone.getState().pauseReason).toBe('otherAccount');
  expect(phone.api.backups.size).toBe(0);
});

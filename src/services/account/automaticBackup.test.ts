import { startAccountSync } from '@/services/accountServices';
import { createBackedUpPhone, createPhone, listCarrierCodes } from '@test/accountTestApp';
import { TEST_INSTANT } from '@test/clock';
import { buildErrorResponse } from '@test/fakes/FakeAccountApi';

const MINUTE_MS = 60_000;

function advanceMinutes(minuteCount: number) {
  return jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
}

async function createRunningPhone() {
  const phone = await createBackedUpPhone();
  startAccountSync(phone.services);
  return phone;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_INSTANT) }));

test('a change every minute is uploaded once in 10 minutes', async () => {
  const phone = await createRunningPhone();

  for (let minuteIndex = 0; minuteIndex < 35; minuteIndex += 1) {
    await phone.writeRecords({});
    await advanceMinutes(1);
  }

  expect(phone.api.findBackup()?.revision).toBe(4);
});

test('nothing is uploaded without a change', async () => {
  const phone = await createRunningPhone();

  await advanceMinutes(60);

  expect(phone.api.findBackup()?.revision).toBe(1);
});

test('the first change after the interval is uploaded within seconds', async () => {
  const phone = await createRunningPhone();
  await advanceMinutes(60);

  await phone.addCarrier('/LOCAL01');
  await advanceMinutes(0.1);

  expect(phone.getStatus()).toBe('upToDate');
});

test('a pending change is uploaded after the app was killed', async () => {
  const phone = await createBackedUpPhone();
  await phone.addCarrier('/LOCAL01');
  await advanceMinutes(10);

  startAccountSync((await createPhone(phone.api, phone.adapters)).services);
  await advanceMinutes(0);

  expect(listCarrierCodes(phone.api.findBackup()?.document)).toEqual(['/CLOUD01', '/LOCAL01']);
});

test('a restart does not shorten the interval', async () => {
  const phone = await createBackedUpPhone();
  await phone.addCarrier('/LOCAL01');

  startAccountSync((await createPhone(phone.api, phone.adapters)).services);
  await advanceMinutes(9);

  expect(phone.api.findBackup()?.revision).toBe(1);
});

test('a failed upload is retried once per interval', async () => {
  const phone = await createRunningPhone();
  phone.server.setHandler('PUT /backup', () => buildErrorResponse(503, 'service_unavailable'));
  await phone.addCarrier('/LOCAL01');

  await advanceMinutes(35);

  expect(phone.server.listRequests('PUT /backup')).toHaveLength(4);
});

test('an upload that is too large is not retried automatically', async () => {
  const phone = await createRunningPhone();
  phone.server.setHandler('PUT /backup', () => buildErrorResponse(413, 'backup_too_large'));
  await phone.addCarrier('/LOCAL01');

  await advanceMinutes(35);

  expect(phone.server.listRequests('PUT /backup')).toHaveLength(2);
});

test('setting the clock back does not stop backups', async () => {
  const phone = await createRunningPhone();
  jest.setSystemTime(new Date('2026-01-01T00:00:00Z'));

  await phone.addCarrier('/LOCAL01');
  await advanceMinutes(11);

  expect(phone.getStatus()).toBe('upToDate');
});

test('nothing is uploaded while the user decides about a restore', async () => {
  const phone = await createRunningPhone();
  await phone.writeRecords({});
  await phone.services.loadCloudCopy();

  await advanceMinutes(60);

  expect(listCarrierCodes(phone.api.findBackup()?.document)).toEqual(['/CLOUD01']);
});

test('a restore that is cancelled during its download does not stop backups', async () => {
  const phone = await createRunningPhone();
  const download = phone.services.loadCloudCopy();
  const sendResponse = await phone.holdRequest('GET /backup');
  phone.services.cancelRestore();
  sendResponse();
  await download;

  await phone.addCarrier('/LOCAL01');
  await advanceMinutes(11);

  expect(phone.getStatus()).toBe('upToDate');
});

test('returning to the foreground during a sign-in downloads the cloud copy once', async () => {
  const phone = await createPhone((await createBackedUpPhone()).api);

  await Promise.all([phone.signIn(), phone.services.sendPendingRequests()]);

  expect(phone.server.listRequests('GET /backup')).toHaveLength(1);
});

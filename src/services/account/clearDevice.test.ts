import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createBackedUpPhone, createPhone, listCarrierCodes } from '@test/accountTestApp';
import { buildCarrier } from '@test/factories/carrier';
import { buildDeal, buildFavoriteEntry } from '@test/factories/content';
import { buildInvoice } from '@test/factories/invoice';

test('clearing empties every table of user data', async () => {
  const invoice = buildInvoice();
  const { adapters, services } = await createBackedUpPhone({
    carriers: [buildCarrier()],
    invoices: [invoice],
  });
  const { periodId, number } = invoice;
  await services.saveCloudPrizeOutcomes([{ periodId, number, version: '1', amountTwd: null }]);
  await services.saveFavorite(buildFavoriteEntry('deal', buildDeal()));

  await services.clearDevice();

  const { nativeDatabase } = adapters.sqlite;
  const nonEmptyTables = nativeDatabase
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all()
    .filter((tableName) => nativeDatabase.prepare(`SELECT 1 FROM ${tableName}`).get());
  expect(nonEmptyTables).toEqual(['key_values']);
});

test("clearing returns a guest's app to the first run", async () => {
  const { services } = await createPhone();

  await services.clearDevice();

  expect(services.settingsStore.getState()).toEqual(DEFAULT_SETTINGS);
});

test('clearing cancels the reminders', async () => {
  const { adapters, services } = await createPhone();
  await services.reconcileReminders();
  expect(adapters.notifier.scheduled.size).toBeGreaterThan(0);

  await services.clearDevice();

  expect(adapters.notifier.scheduled.size).toBe(0);
});

test('a cleared phone cannot empty the cloud copy, also after signing in again', async () => {
  const phone = await createBackedUpPhone();

  await phone.services.clearDevice();
  await phone.signIn();
  await phone.services.backUpNow();

  expect(listCarrierCodes(phone.api.findBackup()?.document)).toEqual(['/CLOUD01']);
  expect(phone.getStatus()).toBe('paused');
});

test('an upload that finishes after clearing leaves no checkpoint', async () => {
  const phone = await createBackedUpPhone();
  const backup = phone.services.backUpNow();
  const sendResponse = await phone.holdRequest('PUT /backup');

  await phone.services.clearDevice();
  sendResponse();
  await backup;

  expect((await createPhone(phone.api, phone.adapters)).getState().checkpoint).toBeNull();
});

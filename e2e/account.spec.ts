import {
  createCloudBackup,
  openAccount,
  openProviderPage,
  signIn,
  TEST_EMAIL,
} from './support/account';
import { AppDriver } from './support/AppDriver';
import { getStars } from './support/content';
import { START_INSTANT } from './support/environment';
import { expect, test } from './support/fixtures';

async function openFavorites(app: AppDriver) {
  await app.openMoreScreen('favorites');
  await expect(app.page.getByRole('heading', { name: app.t('tabs.news') })).toBeVisible();
}

function listRowTexts({ page }: AppDriver) {
  return page.getByRole('button').allInnerTexts();
}

test('acceptance check 10: a reinstall restores 2 carriers and 3 favorites', async ({
  app,
  browser,
  server,
  t,
}) => {
  await app.completeFirstRun();
  await app.addCarrier('My phone', '/AB12.+-');
  await app.addCarrier('Work phone', '/ABC1234');
  await app.openTab('deals');
  await getStars(app).nth(0).click();
  await getStars(app).nth(1).click();
  await app.openTab('news');
  await getStars(app).nth(0).click();
  await openFavorites(app);
  const expectedFavorites = await listRowTexts(app);
  await app.goBack();
  await openAccount(app);
  await signIn(app);
  await app.getButton(t('account.backUpNow')).click();
  await expect(app.getText(t('account.backedUp'))).toBeVisible();

  const reinstalled = new AppDriver(await browser.newPage());
  await reinstalled.page.clock.setSystemTime(START_INSTANT);
  await reinstalled.completeFirstRun();
  await openAccount(reinstalled);
  await signIn(reinstalled);
  await reinstalled.getButton(t('account.restore')).click();
  await expect(reinstalled.getText(t('restore.done'))).toBeVisible();

  await reinstalled.goBack();
  await expect(reinstalled.getText(t('more.favoriteCount', { count: 3 }))).toBeVisible();
  await openFavorites(reinstalled);
  await expect.poll(() => listRowTexts(reinstalled)).toEqual(expectedFavorites);
  await reinstalled.goBack();
  await reinstalled.openTab('invoices');
  for (const text of ['My phone', '/AB12.+-', 'Work phone', '/ABC1234']) {
    await expect(reinstalled.getText(text)).toBeVisible();
  }
  await reinstalled.page.close();
  expect(await server.runPython('print(DeviceSession.objects.count())')).toBe('2');
});

test('cancelling at the provider leaves a guest with a message', async ({ app, t }) => {
  await app.completeFirstRun();
  await openAccount(app);

  await (await openProviderPage(app)).getByRole('link', { name: 'Cancel' }).click();

  await expect(app.getText(t('account.failureReason.cancelled'))).toBeVisible();
});

test('a merge uploads the records of both phones', async ({ app, server, t }) => {
  await createCloudBackup(server, TEST_EMAIL, { carrierCount: 2, invoiceCount: 5 });
  await app.completeFirstRun();
  await app.addCarrier('My phone', '/ABC1234');
  await openAccount(app);
  await signIn(app);

  await app.getRow(t('restore.merge.action')).click();

  await expect(app.getText(t('account.status.upToDate'))).toBeVisible();
  const source = 'print(len(Backup.objects.get().read_document()["carriers"]))';
  expect(await server.runPython(source)).toBe('3');
});

test('a deletion requested offline completes on the next start', async ({ app, server, t }) => {
  await createCloudBackup(server, TEST_EMAIL, { carrierCount: 1, invoiceCount: 1 });
  await app.completeFirstRun();
  await openAccount(app);
  await signIn(app);
  await app.disconnectServer();
  await app.getRow(t('account.deleteCloud.action')).click();
  await app.getButton(t('account.deleteCloud.confirm')).click();
  await expect(app.getText(t('account.failedOperation.deletion'))).toBeVisible();

  await app.reconnectServer();
  await app.restartApp();

  await openAccount(app);
  await expect(app.getText(t('account.signOutReason.deleted'))).toBeVisible();
  expect(await server.runPython('print(Backup.objects.count())')).toBe('0');
});

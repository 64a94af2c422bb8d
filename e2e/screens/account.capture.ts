import {
  createCloudBackup,
  openAccount,
  openProviderPage,
  signIn,
  TEST_EMAIL,
} from '../support/account';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

const PRODUCTION_PROVIDERS = [
  { id: 'google', name: 'Google' },
  { id: 'apple', name: 'Apple' },
  { id: 'line', name: 'LINE' },
];

test('account as a guest, and privacy', async ({ app, page, t, captureScreen }) => {
  await app.completeFirstRun();
  await app.openMoreScreen('privacy');
  await captureScreen('privacy');
  await app.getRow(t('account.clearDevice.action')).click();
  await captureScreen('privacy-clear-device');
  await app.getButton(t('account.clearDevice.confirm')).click();
  await expect(page.getByRole('radio').first()).toBeVisible();

  await app.completeFirstRun();
  await app.disconnectServer();
  await openAccount(app);
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('account-guest-offline');

  await app.reconnectServer();
  await page.route(`${API_URL}/auth/providers`, (route) =>
    route.fulfill({ json: PRODUCTION_PROVIDERS }),
  );
  await app.getButton(t('common.retry')).click();
  await expect(app.getButton(t('account.continueWith', { provider: 'LINE' }))).toBeVisible();
  await captureScreen('account-guest');
});

test('restore', async ({ app, page, server, t, captureScreen }) => {
  await createCloudBackup(server, TEST_EMAIL, { carrierCount: 10, invoiceCount: 1248 });
  await app.completeFirstRun();
  await openAccount(app);
  await signIn(app);
  await expect(app.getText(t('restore.foundTitle'))).toBeVisible();
  await captureScreen('account-restore-empty-phone');
  await app.getButton(t('restore.later')).click();
  await captureScreen('account-paused');
  await app.goBack();
  await captureScreen('account-card-paused');

  await app.openTab('invoices');
  await app.addCarrier(t('carriers.form.defaultLabel'), '/ABC1234');
  await app.openTab('more');
  await app.getButton(t('account.chooseData')).click();
  await expect(app.getRow(t('restore.merge.action'))).toBeEnabled();
  await captureScreen('account-restore-options');
  for (const option of ['replace', 'overwrite'] as const) {
    await app.getRow(t(`restore.${option}.action`)).click();
    await captureScreen(`account-restore-${option}`);
    await app.getButton(t('common.cancel')).click();
  }

  await app.getRow(t('restore.merge.action')).click();
  await expect(page.getByRole('checkbox')).toHaveCount(11);
  await captureScreen('account-restore-carrier-limit');
  await page.getByRole('checkbox').last().click();
  await captureScreen('account-restore-carriers-chosen');
  await app.getButton(t('restore.carrierChoice.confirm')).click();
  await expect(app.getText(t('account.status.upToDate'))).toBeVisible();
  await captureScreen('account-backed-up');
  await app.goBack();
  await captureScreen('account-card-backed-up');
});

test('failures and deletion', async ({ app, server, t, captureScreen }) => {
  await app.completeFirstRun();
  await app.addCarrier(t('carriers.form.defaultLabel'), '/ABC1234');
  await openAccount(app);
  await (await openProviderPage(app)).close();
  await expect(app.getText(t('account.failureReason.cancelled'))).toBeVisible();
  await captureScreen('account-sign-in-cancelled');

  await signIn(app);
  await expect(app.getText(t('account.status.upToDate'))).toBeVisible();
  await app.disconnectServer();
  await app.getButton(t('account.backUpNow')).click();
  await captureScreen('account-backup-failed');
  await app.getRow(t('account.clearDevice.action')).click();
  await captureScreen('account-clear-device');
  await app.getButton(t('common.cancel')).click();
  await app.getRow(t('account.deleteCloud.action')).click();
  await captureScreen('account-delete');
  await app.getButton(t('account.deleteCloud.confirm')).click();
  await expect(app.getText(t('account.failedOperation.deletion'))).toBeVisible();
  await captureScreen('account-deletion-pending');

  await app.reconnectServer();
  await app.getButton(t('common.retry')).click();
  await expect(app.getText(t('account.signOutReason.deleted'))).toBeVisible();
  await captureScreen('account-deleted');
  await signIn(app);
  await expect(app.getText(t('restore.otherAccount.title'))).toBeVisible();
  await captureScreen('account-other-account');

  await server.runPython('DeviceSession.objects.all().delete()');
  await app.getButton(t('restore.otherAccount.confirm')).click();
  await app.goBack();
  await expect(app.getText(t('account.signOutReason.sessionExpired'))).toBeVisible();
  await captureScreen('account-card-session-expired');
});

test("the server's sign-in pages", async ({ page, captureScreen }) => {
  await page.goto(`${API_URL}/fake/login/`);
  await captureScreen('account-server-test-login');
  await page.goto(`${API_URL}/oauth/authorize`);
  await captureScreen('account-server-failure');
});

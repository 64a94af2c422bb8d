import { expect, test } from '../support/fixtures';
import {
  failInvoiceInserts,
  scanSample,
  setPermission,
  submitFullNumber,
  typeDigits,
} from '../support/scan';

const SAMPLE_LABELS_BY_SCREEN = {
  'scan-right-qr': 'Right QR',
  'scan-not-won': 'No prize',
  'scan-pending': 'Next draw',
  'scan-ineligible': 'Tax ID',
  'scan-expired': 'Old win',
};

test('scanner', async ({ app, page, t, captureScreen }) => {
  await app.completeFirstRun();
  await app.getButton(t('invoicesHome.scan')).click();
  await expect(app.getText(t('scan.emptyTitle'))).toBeVisible();
  await captureScreen('scan-empty');

  for (const [name, sampleLabel] of Object.entries(SAMPLE_LABELS_BY_SCREEN)) {
    await scanSample(app, sampleLabel);
    await captureScreen(name);
  }
  // After this pause the first receipt is no longer in view.
  await page.clock.fastForward(3_000);
  await scanSample(app, 'Code 39');
  await expect(app.getText(t('scan.change.unchanged'))).toBeVisible();
  await captureScreen('scan-already-saved');
  await scanSample(app, 'Wins 10 million');
  await captureScreen('scan-win-special');
  await app.getButton(t('scan.nextReceipt')).click();
  await scanSample(app, 'Wins 4,000');
  await expect(app.getText(t('scan.winTitle'))).toBeVisible();
  await captureScreen('scan-win');
  await app.getButton(t('scan.nextReceipt')).click();
  await page.getByRole('switch', { name: t('camera.torch') }).click();
  await captureScreen('scan-win-dismissed');
  await app.getButton(t('common.undo')).click();
  await captureScreen('scan-undone');
  await failInvoiceInserts(app);
  await scanSample(app, 'Wins 200');
  await expect(app.getText(t('scan.saveFailed', { count: 1 }))).toBeVisible();
  await captureScreen('scan-save-failed');
  await scanSample(app, 'Camera error');
  await captureScreen('scan-camera-error');
  await app.goBack();

  await app.getButton(t('carriers.add')).first().click();
  await app.getButton(t('carriers.form.scanCode')).click();
  await captureScreen('carrier-scan');
  await scanSample(app, 'No prize');
  await captureScreen('carrier-scan-invalid');

  await setPermission(app, 'camera', 'denied');
  await app.restartApp();
  await app.getButton(t('invoicesHome.scan')).click();
  await expect(app.getText(t('camera.deniedTitle'))).toBeVisible();
  await captureScreen('scan-denied');
});

test('quick check', async ({ app, page, t, captureScreen }) => {
  await app.disconnectServer();
  await app.completeFirstRun();
  await app.getButton(t('invoicesHome.quickCheck')).click();
  await expect(app.getText(t('quickCheck.noNumbersTitle'))).toBeVisible();
  await captureScreen('quick-check-no-numbers');

  await app.reconnectServer();
  await app.getButton(t('common.retry')).click();
  await typeDigits(app, '1');
  await captureScreen('quick-check-typing');
  await typeDigits(app, '23');
  await captureScreen('quick-check-not-won');
  await typeDigits(app, '522');
  await captureScreen('quick-check-possible');
  await typeDigits(app, '017');
  await captureScreen('quick-check-certain');

  await app.getButton(t('quickCheck.enterFullNumber')).click();
  await submitFullNumber(app, '12305017');
  await captureScreen('quick-check-number-error');
  await submitFullNumber(app, 'AB12305017');
  await expect(app.getText(t('scan.winTitle'))).toBeVisible();
  await captureScreen('quick-check-win');
  await app.getButton(t('scan.nextReceipt')).click();
  await captureScreen('quick-check-saved');

  await page.getByRole('radio', { name: /07-08月/ }).click();
  await typeDigits(app, '835');
  await captureScreen('quick-check-expired');
});

test('notifications', async ({ app, t, captureScreen }) => {
  await app.completeFirstRun();
  await app.addCarrier(t('carriers.form.defaultLabel'), '/ABC1234');
  await app.getButton(t('reminders.offerAccept')).scrollIntoViewIfNeeded();
  await captureScreen('notifications-offer');

  await app.getButton(t('reminders.offerAccept')).click();
  await app.openMoreScreen('notifications');
  await captureScreen('notifications-granted');

  await setPermission(app, 'notification', 'denied');
  await app.restartApp();
  await app.openMoreScreen('notifications');
  await captureScreen('notifications-denied');
});

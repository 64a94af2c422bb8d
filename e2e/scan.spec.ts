import { expect, test } from './support/fixtures';
import { scanSample, setPermission, submitFullNumber, typeDigits } from './support/scan';

test('receipts scanned without the server are checked and survive a restart', async ({ app }) => {
  await app.completeFirstRun();
  await app.getButton('Quick check').click();
  await expect(app.getText(/115年09-10月/)).toBeVisible();
  await app.disconnectServer();
  await app.goBack();

  await app.getButton('Scan').click();
  await scanSample(app, 'No prize');
  await expect(app.getText('Not won')).toBeVisible();
  await scanSample(app, 'Tax ID');
  await expect(app.getText('Cannot win')).toBeVisible();
  await scanSample(app, 'Wins 4,000');
  await expect(app.getText('4,000 TWD')).toBeVisible();

  await app.restartApp();
  await expect(app.getText('4,000 TWD to claim').first()).toBeVisible();
  await expect(app.getText(/3 invoices/)).toBeVisible();
});

test('the carrier form takes its code from a scanned barcode', async ({ app }) => {
  await app.completeFirstRun();
  await app.getButton('Add carrier').first().click();
  await app.getButton('Scan a carrier barcode').click();
  await scanSample(app, 'Carrier');
  await expect(app.getField('Carrier code')).toHaveValue('/ABC1234');
});

test('quick check leads from three digits to a saved win', async ({ app }) => {
  await app.completeFirstRun();
  await app.getButton('Quick check').click();
  await typeDigits(app, '123017');
  await app.getButton('Enter the full number').click();
  await submitFullNumber(app, 'ab-12305017');
  await app.getButton('Next receipt').click();
  await app.goBack();
  await expect(app.getText('1,000 TWD to claim').first()).toBeVisible();
});

test('the background task fetches the real draw and posts the result', async ({ app, page }) => {
  await app.disconnectServer();
  await app.completeFirstRun();
  await app.getButton('Scan').click();
  await scanSample(app, 'Wins 200');
  await expect(app.getText('Pending')).toBeVisible();

  const consoleLines: string[] = [];
  page.on('console', (message) => consoleLines.push(message.text()));
  await setPermission(app, 'notification', 'granted');
  await app.reconnectServer();
  await page.evaluate('runBackgroundTask()');
  expect(consoleLines).toContainEqual(expect.stringContaining('posted: You won 200 TWD!'));
});

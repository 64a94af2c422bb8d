import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const THAI_SCRIPT = /\p{Script=Thai}/u;

test('acceptance check 11: switching to Thai changes every tab at once', async ({ app, page }) => {
  await app.completeFirstRun();
  await app.openMoreScreen('language');

  await page.getByRole('radio', { name: 'ไทย' }).click();

  const thaiApp = new AppDriver(page, 'th');
  await thaiApp.goBack();
  await expect(page.getByRole('tab')).toHaveText(Array(5).fill(THAI_SCRIPT));
  await thaiApp.openTab('invoices');
  await expect(page.getByRole('heading').filter({ hasNotText: THAI_SCRIPT })).toHaveCount(0);
  await expect(thaiApp.getText(thaiApp.t('carriers.emptyTitle'))).toBeVisible();
});

test.describe('on a Vietnamese device', () => {
  test.use({ locale: 'vi-VN' });

  test('the first run preselects Vietnamese', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('radio', { name: 'Tiếng Việt' })).toBeChecked();
  });
});

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { decodeCode39 } from '../test/decodeCode39';
import { expect, test } from './support/fixtures';

/** Decodes the whole screenshot row that crosses the barcode, so the quiet zones count too. */
async function scanBarcode(page: Page) {
  const barcode = page.getByRole('img', { name: /^Barcode/ });
  const { y, height } = (await barcode.boundingBox())!;
  const { data, width } = PNG.sync.read(
    await page.screenshot({
      clip: { x: 0, y: y + height / 2, width: page.viewportSize()!.width, height: 1 },
    }),
  );
  return decodeCode39(Array.from({ length: width }, (_, x) => data[x * 4] < 128));
}

test.beforeEach(({ app }) => app.completeFirstRun());

test('acceptance check 1: a valid carrier gets a card and a barcode screen', async ({ app }) => {
  await app.addCarrier('My phone', '/AB12.+-');

  await app.getButton('Show the barcode of My phone').click();

  await expect(app.getText('我要用載具')).toBeVisible();
  await expect(app.getText('/AB12.+-')).toBeVisible();
});

test('acceptance check 2: a malformed code shows an error and is not saved', async ({ app }) => {
  await app.getButton('Add carrier').first().click();
  await app.getField('Carrier code').fill('AB1234');

  await app.getButton('Save').click();

  await expect(app.page.getByRole('alert')).toContainText('A code is “/” followed by 7');
  await app.restartApp();
  await expect(app.getText('Add your first carrier')).toBeVisible();
});

test('the barcode screen opens on the carrier that was pressed', async ({ app }) => {
  await app.addCarrier('My phone', '/AB12.+-');
  await app.addCarrier('Work', '/ABC1234');

  await app.getButton('Show the barcode of Work').click();

  await expect(app.page.getByRole('heading', { name: 'Work' })).toBeVisible();
  await expect(app.getText('/ABC1234')).toBeInViewport();
});

for (const code of ['/AB12.+-', '/ABC1234']) {
  for (const width of [320, 390]) {
    test(`an independent decoder reads ${code} at a width of ${width}`, async ({ app, page }) => {
      await page.setViewportSize({ width, height: 700 });
      await app.addCarrier('My phone', code);
      expect(await scanBarcode(page), 'home card').toBe(code);

      await app.getButton('Show the barcode of My phone').click();
      await expect(app.getText('我要用載具')).toBeVisible();
      expect(await scanBarcode(page), 'full width').toBe(code);

      await app.getButton('Won’t scan? Make it smaller').click();
      expect(await scanBarcode(page), 'narrow').toBe(code);
    });
  }
}

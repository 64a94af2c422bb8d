import { MAX_CARRIER_COUNT } from '../../src/domain/carrier';
import { LANGUAGE_NAMES } from '../../src/i18n/languageNames';
import { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

test('first run, More and Language', async ({ app, page, t, language, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: LANGUAGE_NAMES[language].nativeName }).click();
  await captureScreen('first-run');

  await app.getButton(t('common.continue')).click();
  await app.openTab('more');
  await captureScreen('more');

  await app.openMoreScreen('language');
  await captureScreen('more-language');
});

test('a database that does not open', async ({ app, page, captureScreen }) => {
  // The browser gives the SQLite file to one tab at a time.
  await new AppDriver(await page.context().newPage()).completeFirstRun();
  await page.bringToFront();
  await page.addInitScript((language) => {
    Object.defineProperty(navigator, 'languages', { value: [language] });
  }, app.language);

  await page.goto('/');
  await app.getText(app.t('failure.startupTitle')).waitFor();
  await captureScreen('startup-failure');
});

test('carriers', async ({ app, t, captureScreen }) => {
  await app.completeFirstRun();
  await captureScreen('invoice-home-empty');

  await app.getButton(t('carriers.noCarrierYet')).click();
  await captureScreen('carrier-guide');

  await app.getButton(t('carriers.guide.haveCode')).click();
  await app.getField(t('carriers.form.code')).fill('AB1234');
  await app.getButton(t('common.save')).click();
  await captureScreen('carrier-form-error');

  await app.goBack();
  await captureScreen('carrier-form-discard');

  await app.getButton(t('common.discard.cancel')).click();
  await app.getField(t('carriers.form.code')).fill('/AB12.+-');
  await app.getButton(t('common.save')).click();
  await app.page.getByRole('tablist').waitFor();
  await app.addCarrier('Work', '/ABC1234');
  await app.getButton(t('carriers.openBarcode', { label: 'Work' })).click();
  await captureScreen('carrier-barcode');

  await app.getButton(t('carriers.barcode.narrow')).click();
  await captureScreen('carrier-barcode-narrow');

  await app.getButton(t('carriers.edit')).click();
  await captureScreen('carrier-form-edit');

  await app.getButton(t('carriers.form.delete')).click();
  await captureScreen('carrier-form-delete');

  await app.restartApp();
  for (let index = 2; index < MAX_CARRIER_COUNT; index += 1) {
    await app.addCarrier(`Carrier ${index}`, `/ABC000${index}`);
  }
  await app.getButton(t('carriers.add')).click();
  await captureScreen('carrier-limit');
});

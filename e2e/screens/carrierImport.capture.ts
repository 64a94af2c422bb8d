import { buildDownloadExport, readSampleExport } from '../../test/factories/carrierExport';
import { chooseExportFile } from '../support/carrierImport';
import { expect, test } from '../support/fixtures';

test('carrier import', async ({ app, page, t, captureScreen }) => {
  const download = readSampleExport('download');
  await app.completeFirstRun();
  await app.getRow(t('carrierImport.title')).click();
  await captureScreen('carrier-import-guide');

  await chooseExportFile(app, 'name,address');
  await expect(app.getText(t('carrierImport.error.title'))).toBeVisible();
  await captureScreen('carrier-import-rejected');

  await chooseExportFile(app, download + buildDownloadExport([{ number: 'LG1234567' }]));
  const importButton = app.getButton(t('carrierImport.preview.import', { count: 4 }));
  await expect(importButton).toBeVisible();
  await captureScreen('carrier-import-preview');
  await page.getByRole('radio').nth(1).click();
  await captureScreen('carrier-import-empty-group');
  await page.getByRole('radio').nth(2).click();
  await captureScreen('carrier-import-skipped');

  const lookup = page.waitForResponse('**/cloud-prizes/lookup');
  await importButton.click();
  await lookup;
  await captureScreen('carrier-import-done');
  await app.getButton(t('common.done')).click();

  await app.getRow(t('carrierImport.title')).click();
  await chooseExportFile(app, download);
  await expect(app.getText(t('carrierImport.preview.nothingNew'))).toBeVisible();
  await captureScreen('carrier-import-nothing-new');

  await chooseExportFile(app, buildDownloadExport([{ status: '作廢已確認' }]));
  await expect(app.getText(t('carrierImport.preview.willUpdate'))).toBeVisible();
  await captureScreen('carrier-import-update');
});

import type { AppDriver } from './AppDriver';

/** Picks a file with `content` on the open import screen. */
export async function chooseExportFile(app: AppDriver, content: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app
    .getButton(app.t('carrierImport.chooseFile'))
    .or(app.getButton(app.t('carrierImport.chooseAnotherFile')))
    .click();
  const file = { name: 'invoices.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

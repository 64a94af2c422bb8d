import type { Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { chooseExportFile } from './support/carrierImport';
import { expect, test } from './support/fixtures';
import { getInvoiceRow } from './support/invoices';
import { readSampleExport } from '../test/factories/carrierExport';

/** Ends on the invoice list of 2026-09. */
async function importSample(app: AppDriver, layout: 'download' | 'monthly') {
  await app.completeFirstRun();
  await app.getRow('Import carrier invoices').click();
  await chooseExportFile(app, readSampleExport(layout));
  await app.getButton(/^Import \d invoices$/).click();
  await app.getRow('Sep–Oct 2026').click();
}

async function uploadCloudPrizeList(admin: Page, numbers: string) {
  await admin.goto('/admin/lottery/cloudprizelist/add/?period=2026-09');
  await admin.locator('[name=amount_twd]').selectOption('500');
  await admin
    .locator('[name=file]')
    .setInputFiles({ name: '500.txt', mimeType: 'text/plain', buffer: Buffer.from(numbers) });
  await admin.locator('[name=_save]').click();
  await admin.waitForURL('/admin/lottery/cloudprizelist/');
}

test('imported invoices keep their prizes after a restart without the server', async ({ app }) => {
  await importSample(app, 'download');
  await expect(getInvoiceRow(app, 'LB90412386')).toContainText('Cloud prize, 500 TWD');

  await app.disconnectServer();
  await app.restartApp();
  await app.getRow('Sep–Oct 2026').click();

  await expect(getInvoiceRow(app, 'LA31845017')).toContainText('Fourth prize, 4,000 TWD');
  await expect(getInvoiceRow(app, 'LB90412386')).toContainText('Cloud prize, 500 TWD');
});

test('a cloud result follows the list that the operator completes and replaces', async ({
  app,
  server,
}) => {
  await server.runPython(`
from lottery.services.cloud_prize_lists import save_cloud_prize_version
save_cloud_prize_version(WinningPeriod.objects.get(period_id="2026-09"), "")
`);
  await importSample(app, 'monthly');
  const invoiceRow = getInvoiceRow(app, 'LB90412386');
  const admin = await server.openAdmin();

  await uploadCloudPrizeList(admin, 'LB90412386 AA00000001');
  await expect(invoiceRow).toContainText('No regular prize');
  await expect(invoiceRow).toContainText('Cloud prizes not checked yet');

  await admin.getByRole('button', { name: 'Mark complete' }).click();
  await expect(invoiceRow).toContainText('Cloud prize, 500 TWD');

  await uploadCloudPrizeList(admin, 'AA00000001');
  await expect(invoiceRow).toContainText('Not won');
});

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addInvoices, getInvoiceRow } from './support/invoices';

const LIST_PATH = '/admin/lottery/winningperiod/';

async function publishNumbers(admin: Page, formPath: string, numbers: Record<string, string>) {
  await admin.goto(LIST_PATH + formPath);
  for (const [name, value] of Object.entries(numbers)) {
    await admin.locator(`[name=${name}]`).fill(value);
    await admin.locator(`[name=${name}_confirmation]`).fill(value);
  }
  await admin.locator('[name=is_published]').check();
  await admin.locator('[name=_save]').click();
  await admin.waitForURL(LIST_PATH);
}

test('a draw entered and then corrected in the admin reaches an open app', async ({
  app,
  server,
}) => {
  await server.runPython('WinningPeriod.objects.get(period_id="2026-09").delete()');
  await app.completeFirstRun();
  await addInvoices(app, '2026-09', ['AB97606522']);
  await app.getRow('Sep–Oct 2026').click();
  const invoiceRow = getInvoiceRow(app, 'AB97606522');
  await expect(invoiceRow).toContainText('Pending');
  const admin = await server.openAdmin();

  await publishNumbers(admin, 'add/', {
    special: '97606523',
    grand: '76160702',
    first: '02096005 28745017 76740352',
  });
  await expect(invoiceRow).toContainText('Not won');

  await publishNumbers(admin, '2026-09/change/', { special: '９７６０６５２２' });
  await expect(invoiceRow).toContainText('Special prize, 10,000,000 TWD');
});

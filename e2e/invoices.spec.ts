import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { addInvoices, getInvoiceRow } from './support/invoices';
import type { TestServer } from './support/TestServer';

/** Saves the operator's form of period 2026-09. */
async function editDraw(server: TestServer, isPublished: boolean, firstNumber?: string) {
  const admin = await server.openAdmin();
  await admin.goto('/admin/lottery/winningperiod/2026-09/change/');
  if (firstNumber) {
    const numbers = `${firstNumber} 11111111 22222222`;
    await admin.locator('[name=first]').fill(numbers);
    await admin.locator('[name=first_confirmation]').fill(numbers);
  }
  await admin.locator('[name=is_published]').setChecked(isPublished);
  await admin.locator('[name=_save]').click();
  await admin.waitForURL('/admin/lottery/winningperiod/');
}

async function addPendingInvoice(app: AppDriver, server: TestServer) {
  await editDraw(server, false);
  await app.completeFirstRun();
  await addInvoices(app, '2026-09', ['XY12345678']);
}

test('acceptance check 3: an invoice is pending while its period has no numbers', async ({
  app,
  server,
}) => {
  await addPendingInvoice(app, server);

  await app.getRow('Sep–Oct 2026').click();

  await expect(getInvoiceRow(app, 'XY12345678')).toContainText('Pending');
});

for (const { firstNumber, expected } of [
  { firstNumber: '98760678', expected: 'Sixth prize, 200 TWD' },
  { firstNumber: '98765678', expected: 'Fifth prize, 1,000 TWD' },
]) {
  test(`acceptance check 4: the first number ${firstNumber} gives "${expected}"`, async ({
    app,
    server,
  }) => {
    await addPendingInvoice(app, server);

    await editDraw(server, true, firstNumber);
    await app.getButton('Check my invoices').click();

    await expect(getInvoiceRow(app, 'XY12345678')).toContainText(expected);
  });
}

test('results of the real 2026-09 draw survive a restart without the server', async ({ app }) => {
  const expectedResults = {
    AB97606522: 'Special prize, 10,000,000 TWD',
    AB12305017: 'Fifth prize, 1,000 TWD',
    AB00000005: 'Sixth prize, 200 TWD',
    AB00000522: 'Not won',
  };
  async function expectListedResults() {
    await app.getRow('Sep–Oct 2026').click();
    for (const [number, expected] of Object.entries(expectedResults)) {
      await expect(getInvoiceRow(app, number)).toContainText(expected);
    }
  }
  await app.completeFirstRun();
  await addInvoices(app, '2026-09', Object.keys(expectedResults));
  await expectListedResults();

  await app.disconnectServer();
  await app.restartApp();

  await expectListedResults();
  await expect(app.getText(/^Offline · as of Jan 8/)).toBeVisible();
});

test('marking a win claimed, and undoing it, changes the total on home', async ({ app }) => {
  await app.completeFirstRun();
  await addInvoices(app, '2026-09', ['AB12305017', 'AB00000005']);
  const unclaimedCard = app.getRow('Claim by March 5 · 56 days left');

  await unclaimedCard.click();
  await app.getButton('Mark claimed: AB12305017').click();
  await app.goBack();
  await expect(unclaimedCard.getByText('200 TWD to claim', { exact: true })).toBeVisible();

  await unclaimedCard.click();
  await app.getButton('Undo: AB12305017').click();
  await app.goBack();
  await expect(unclaimedCard).toContainText('1,200 TWD to claim');
});

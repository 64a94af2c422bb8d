import { expect, test } from '../support/fixtures';
import { addInvoices, getInvoiceRow, selectPastPeriod, typeInvoice } from '../support/invoices';

const INVOICES = [
  { periodId: '2026-11', number: 'KC22904816', store: '7-Eleven', totalTwd: 50 },
  { periodId: '2026-07', number: 'JA70211835', store: 'PX Mart', totalTwd: 320 },
  { periodId: '2026-05', number: 'HB41096273' },
  { periodId: '2026-09', number: 'KL45670352', totalTwd: 0 },
  {
    periodId: '2026-09',
    number: 'XU55210947',
    store: '全聯實業股份有限公司台北中山分公司',
    totalTwd: 412,
  },
  { periodId: '2026-09', number: 'XY08831062', store: 'FamilyMart', totalTwd: 129 },
  { periodId: '2026-09', number: 'XW90417005', store: 'Hi-Life', totalTwd: 60 },
  { periodId: '2026-09', number: 'AB12305017', store: '7-Eleven', totalTwd: 85 },
];

test('paper invoices', async ({ app, page, t, captureScreen }) => {
  await app.completeFirstRun();
  await app.addCarrier(t('carriers.form.defaultLabel'), '/AB12.+-');
  await app.getButton(t('invoicesHome.typeIn')).click();
  await captureScreen('invoice-form');
  await app.getField(t('invoiceForm.number')).fill('1234');
  await app.getField(t('invoiceForm.total')).fill('12.5');
  await app.getButton(t('common.save')).click();
  await captureScreen('invoice-form-errors');
  for (const invoice of INVOICES) {
    await typeInvoice(app, invoice);
  }
  await captureScreen('invoice-form-saved');
  await app.getButton(t('common.done')).click();
  await captureScreen('invoice-home');
  await app.getText(t('carrierImport.title')).scrollIntoViewIfNeeded();
  await captureScreen('invoice-home-periods');

  await app.getButton(t('invoicesHome.checkInvoices')).click();
  await expect(getInvoiceRow(app, 'AB12305017')).toBeVisible();
  await captureScreen('results-wins');
  await app.getText(t('results.lastDigits', { digitCount: 3 })).scrollIntoViewIfNeeded();
  await captureScreen('results-numbers');
  await getInvoiceRow(app, 'AB12305017').click();
  await expect(app.getText(t('claim.payout'))).toBeVisible();
  await captureScreen('claim-paper');
  await app.getText(t('claim.fraudWarning')).scrollIntoViewIfNeeded();
  await captureScreen('claim-venues');
  await app.getRow(t('claim.phraseMeaning')).click();
  await captureScreen('claim-phrase');
  await app.getButton(t('common.close')).click();
  await app.getButton(`${t('claim.markClaimed')}: AB12305017`).click();
  await captureScreen('claim-claimed');
  await app.goBack();
  await captureScreen('results-partly-claimed');

  for (const [name, periodOffset] of Object.entries({
    'not-drawn': 1,
    'no-win': 4,
    'no-invoices': 5,
    closed: 3,
  })) {
    await selectPastPeriod(app, periodOffset);
    await captureScreen(`results-${name}`);
  }
  await getInvoiceRow(app, 'JA70211835').click();
  await captureScreen('claim-closed');
  await app.goBack();

  await app.getButton(t('results.showInvoices')).click();
  await selectPastPeriod(app, 0);
  await captureScreen('invoice-list-empty');
  await selectPastPeriod(app, 2);
  await expect(getInvoiceRow(app, 'AB12305017')).toBeVisible();
  await captureScreen('invoice-list');
  await getInvoiceRow(app, 'XY08831062').click();
  await captureScreen('invoice-form-edit');
  await app.getButton(t('invoiceForm.delete')).click();
  await captureScreen('invoice-form-delete');
  await app.getButton(t('common.delete')).click();
  await app.getButton(t('common.search')).click();
  await page.getByRole('searchbox').fill('1062');
  await expect(app.getText(t('invoiceList.noMatchTitle'))).toBeVisible();
  await captureScreen('invoice-list-no-match');
});

test('cloud invoices and the states around a draw', async ({ app, page, t, captureScreen }) => {
  async function openResultsAt(instant: string) {
    await page.clock.setSystemTime(instant);
    await app.restartApp();
    await app.getButton(t('invoicesHome.checkInvoices')).click();
  }

  await app.disconnectServer();
  await app.completeFirstRun();
  await app.addCarrier(t('carriers.form.defaultLabel'), '/AB12.+-');
  await app.getButton(t('invoicesHome.checkInvoices')).click();
  await expect(app.getText(t('results.numbersMissingTitle'))).toBeVisible();
  await captureScreen('results-no-numbers');
  await app.reconnectServer();
  await app.getButton(t('common.retry')).last().click();
  await expect(app.getText(t('results.winningNumbers'))).toBeVisible();
  await app.disconnectServer();
  await app.goBack();

  await addInvoices(app, '2026-09', ['AB97606522']);
  await app.getButton(t('invoicesHome.typeIn')).click();
  await page.getByRole('radio', { name: t('carriers.form.defaultLabel') }).click();
  await typeInvoice(app, { periodId: '2026-09', number: 'LA31845017' });
  await typeInvoice(app, { periodId: '2026-09', number: 'LB90412386' });
  await captureScreen('invoice-form-cloud');

  await openResultsAt('2026-11-26T04:00:00Z');
  await expect(getInvoiceRow(app, 'LA31845017')).toBeVisible();
  await captureScreen('results-offline-not-open');
  await getInvoiceRow(app, 'LA31845017').click();
  await captureScreen('claim-cloud');

  await openResultsAt('2027-01-25T02:00:00Z');
  await selectPastPeriod(app, 1);
  await captureScreen('results-draw-day');
  await app.goBack();
  await captureScreen('invoice-home-draw-day');
});

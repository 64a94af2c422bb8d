import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { formatReceiptPeriod } from '../../src/domain/period';

interface TypedInvoice {
  number: string;
  periodId: string;
  store?: string;
  totalTwd?: number;
}

/** Fills and saves the open invoice form. */
export async function typeInvoice(
  app: AppDriver,
  { number, periodId, store, totalTwd }: TypedInvoice,
) {
  const { page, t } = app;
  await app.getField(t('invoiceForm.number')).fill(number);
  await page.getByRole('radio', { name: formatReceiptPeriod(periodId) }).click();
  if (store) {
    await app.getField(t('invoiceForm.store')).fill(store);
  }
  if (totalTwd !== undefined) {
    await app.getField(t('invoiceForm.total')).fill(String(totalTwd));
  }
  await app.getButton(t('common.save')).click();
  await expect(app.getField(t('invoiceForm.number'))).toBeEmpty();
}

/** Starts and ends on Invoices home. */
export async function addInvoices(app: AppDriver, periodId: string, numbers: string[]) {
  await app.getButton(app.t('invoicesHome.typeIn')).click();
  for (const number of numbers) {
    await typeInvoice(app, { number, periodId });
  }
  await app.getButton(app.t('common.done')).click();
}

export function getInvoiceRow(app: AppDriver, number: string) {
  return app.getRow(`${number.slice(0, 2)} ${number.slice(2)}`);
}

/** Selects the period chip `periodOffset` periods before the current one. */
export async function selectPastPeriod({ page, t }: AppDriver, periodOffset: number) {
  const chips = page.getByRole('radiogroup', { name: t('invoiceList.period') }).getByRole('radio');
  await chips.nth(periodOffset).click();
}

import type { AppDriver } from './AppDriver';

/** Puts one of the development scanner's samples in view. */
export async function scanSample(app: AppDriver, label: string) {
  await app.page.getByRole('radio', { name: label, exact: true }).click();
}

export async function setPermission(
  app: AppDriver,
  name: 'camera' | 'notification',
  status: 'granted' | 'denied',
) {
  const entry = { key: `${name}Permission`, value: status };
  await app.page.evaluate(({ key, value }) => localStorage.setItem(key, value), entry);
}

export async function typeDigits(app: AppDriver, digits: string) {
  for (const digit of digits) {
    await app.getButton(digit).click();
  }
}

export async function submitFullNumber(app: AppDriver, number: string) {
  await app.getField(app.t('invoiceForm.number')).fill(number);
  await app.getButton(app.t('quickCheck.saveAndCheck')).click();
}

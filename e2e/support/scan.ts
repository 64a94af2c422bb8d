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

/** Until the next restart, the SQLite worker receives a missing table in each invoice insert. */
export async function failInvoiceInserts(app: AppDriver) {
  await app.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.startsWith('insert into "invoices"')) {
        message.data.source = 'insert into missing_table default values';
      }
      postMessage.call(this, message);
    };
  });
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

import { createTestApp } from '@test/createTestApp';
import { buildInvoice } from '@test/factories/invoice';

import { insertInvoiceRows, listInvoices } from './invoiceRepository';

test.each([
  ['null fields', {}],
  ['quotes, a line break and an emoji', { store: '全家 "O\'Neil" \\ \n🍍' }],
  ['a store named like a JSON literal', { store: 'null' }],
  ['a total above 32 signed bits', { totalTwd: 0xffffffff }],
  ['inverted booleans', { isCloudInvoice: true, ineligibleReason: 'voided' }],
])('an invoice with %s is read back unchanged', async (_description, overrides) => {
  const { database } = (await createTestApp()).services;
  const invoices = [buildInvoice(overrides)];

  await database.transaction((executor) => insertInvoiceRows(executor, invoices));

  expect(await database.read(listInvoices)).toEqual(invoices);
});

import { buildInvoice } from '@test/factories/invoice';

import { searchInvoices } from './invoiceSearch';

const ENTRIES = [
  buildInvoice({ number: 'XY12345678', store: 'Phở Hà Nội' }),
  buildInvoice({ number: 'AB00000005' }),
].map((invoice) => ({ invoice, result: { status: 'pending' } }));

test.each([
  [' ', ['XY12345678', 'AB00000005']],
  ['xy-1234', ['XY12345678']],
  ['００５', ['AB00000005']],
  ['PHO ha', ['XY12345678']],
  ['%', []],
])('searching for %j finds %j', (searchText, expected) => {
  expect(searchInvoices(ENTRIES, searchText).map(({ invoice }) => invoice.number)).toEqual(
    expected,
  );
});

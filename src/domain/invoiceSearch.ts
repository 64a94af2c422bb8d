import { foldText } from '@/domain/foldText';
import { normalizeInvoiceNumber } from '@/domain/invoice';
import type { InvoiceWithResult } from '@/domain/invoiceResult';

/** Returns the entries whose number or store contains `searchText`. */
export function searchInvoices(
  entries: InvoiceWithResult[],
  searchText: string,
): InvoiceWithResult[] {
  const storePart = foldText(searchText).trim();
  const numberPart = normalizeInvoiceNumber(searchText);
  if (numberPart === '') {
    return entries;
  }
  return entries.filter(
    ({ invoice: { number, store } }) =>
      number.includes(numberPart) || (store !== null && foldText(store).includes(storePart)),
  );
}

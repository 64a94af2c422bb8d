import { normalizeInvoiceNumber } from '@/domain/invoice';
import type { InvoiceWithResult } from '@/domain/invoiceResult';

/** Removes the differences of case, width and Latin diacritics. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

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

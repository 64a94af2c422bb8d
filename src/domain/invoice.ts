import * as z from 'zod';

import { periodIdSchema } from '@/domain/period';
import { timestampSchema } from '@/domain/timestamp';
import { normalizeTypedCode } from '@/domain/typedText';

export const MAX_STORE_LENGTH = 100;

export function normalizeInvoiceNumber(text: string): string {
  return normalizeTypedCode(text).replace(/-/g, '');
}

export const invoiceNumberSchema = z
  .string()
  .overwrite(normalizeInvoiceNumber)
  .regex(/^[A-Z]{2}[0-9]{8}$/);

const ineligibleReasonSchema = z.enum(['buyerTaxId', 'zeroTotal', 'voided', 'donated']);

export type IneligibleReason = z.infer<typeof ineligibleReasonSchema>;

export const invoiceSchema = z.object({
  id: z.uuid(),
  carrierId: z.uuid().nullable(),
  number: invoiceNumberSchema,
  periodId: periodIdSchema,
  date: z.iso.date().nullable(),
  store: z.string().max(MAX_STORE_LENGTH).nullable(),
  totalTwd: z.int().nonnegative().nullable(),
  isPrizeEligible: z.boolean(),
  /** `null` while `isPrizeEligible` is true. */
  ineligibleReason: ineligibleReasonSchema.nullable(),
  isCloudInvoice: z.boolean(),
  claimedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export type Invoice = z.infer<typeof invoiceSchema>;

/** An invoice that is not stored yet. */
export type InvoiceDraft = Omit<Invoice, 'id' | 'claimedAt' | 'updatedAt'>;

/** The natural key: a number is unique only within its period. */
export type InvoiceKey = Pick<Invoice, 'periodId' | 'number'>;

export function getInvoiceKey({ periodId, number }: InvoiceKey): string {
  return `${periodId}:${number}`;
}

/**
 * Fills the null fields of `invoice` from `draft`. Ineligibility is never reverted.
 * Returns `invoice` itself if `draft` adds nothing.
 */
export function fillMissingFields(invoice: Invoice, draft: InvoiceDraft): Invoice {
  const fields = {
    date: invoice.date ?? draft.date,
    store: invoice.store ?? draft.store,
    totalTwd: invoice.totalTwd ?? draft.totalTwd,
    isPrizeEligible: invoice.isPrizeEligible && draft.isPrizeEligible,
    ineligibleReason: invoice.ineligibleReason ?? draft.ineligibleReason,
  };
  const fieldNames = Object.keys(fields) as (keyof typeof fields)[];
  const isUnchanged = fieldNames.every((name) => fields[name] === invoice[name]);
  return isUnchanged ? invoice : { ...invoice, ...fields };
}

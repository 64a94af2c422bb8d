import * as z from 'zod';

import { invoiceSchema, type Invoice, type InvoiceDraft } from '@/domain/invoice';
import { getPeriodId } from '@/domain/period';
import { normalizeTypedCode } from '@/domain/typedText';

const invoiceInputSchema = invoiceSchema.pick({
  number: true,
  periodId: true,
  date: true,
  store: true,
  totalTwd: true,
  carrierId: true,
});

/** The fields that the user types. */
export type InvoiceInput = z.infer<typeof invoiceInputSchema>;

/** Accepts a currency sign, zero cents, and a comma or a period as the thousands separator. */
const typedTotalSchema = z
  .string()
  .overwrite((text) =>
    normalizeTypedCode(text)
      .replace(/NT[$D]?|\$|TWD|元/g, '')
      .replace(/[.,]00?$/, ''),
  )
  .regex(/^(\d{0,10}|\d{1,3}([.,]\d{3}){1,2})$/)
  .transform((text) => (text === '' ? null : Number(text.replace(/[.,]/g, ''))));

/** Converts the form's text fields to an `InvoiceInput`. */
export const invoiceFormSchema = invoiceInputSchema.extend({
  store: z
    .string()
    .trim()
    .transform((text) => text || null),
  totalTwd: typedTotalSchema,
});

export type InvoiceFormValues = z.input<typeof invoiceFormSchema>;

/** Of the causes of ineligibility, only `zeroTotal` depends on a field that the user can edit. */
function getEligibility(
  totalTwd: number | null,
  previous: Invoice | undefined,
): Pick<Invoice, 'isPrizeEligible' | 'ineligibleReason'> {
  const isZeroTotalCorrected =
    previous?.ineligibleReason === 'zeroTotal' && totalTwd !== previous.totalTwd;
  if (previous && !previous.isPrizeEligible && !isZeroTotalCorrected) {
    return { isPrizeEligible: false, ineligibleReason: previous.ineligibleReason };
  }
  return totalTwd === 0
    ? { isPrizeEligible: false, ineligibleReason: 'zeroTotal' }
    : { isPrizeEligible: true, ineligibleReason: null };
}

/** True for an imported invoice, and for one whose carrier was deleted. */
export function isCloudInvoiceWithoutCarrier(invoice: Invoice | undefined): boolean {
  return invoice !== undefined && invoice.isCloudInvoice && invoice.carrierId === null;
}

/** Validates `input` and derives the other fields. A non-null `date` overrides `periodId`. */
export function buildTypedDraft(input: InvoiceInput, previous?: Invoice): InvoiceDraft {
  const fields = invoiceInputSchema.parse(input);
  return {
    ...fields,
    ...getEligibility(fields.totalTwd, previous),
    periodId: fields.date === null ? fields.periodId : getPeriodId(fields.date),
    isCloudInvoice: fields.carrierId !== null || isCloudInvoiceWithoutCarrier(previous),
  };
}

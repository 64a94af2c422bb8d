import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Invoice } from '@/domain/invoice';
import { invoiceFormSchema, type InvoiceFormValues } from '@/domain/invoiceInput';
import { RecordRuleError } from '@/domain/recordRuleError';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';

type FieldName = keyof InvoiceFormValues;

interface InvoiceFormOptions {
  /** The invoice to edit; `undefined` adds invoices. */
  invoice: Invoice | undefined;
  /** Without it the user must choose a period: a wrong default would hide a win. */
  initialPeriodId: string | undefined;
  onSaved(invoice: Invoice): void;
}

export interface InvoiceFormState {
  values: InvoiceFormValues;
  isDuplicate: boolean;
  isSubmitting: boolean;
  hasUnsavedInput: boolean;
  isInvalid(name: FieldName): boolean;
  setValues(changes: Partial<InvoiceFormValues>): void;
  submitForm(): Promise<void>;
}

const EMPTY_PURCHASE = { number: '', date: null, store: '', totalTwd: '' };

function getDefaultValues(invoice: Invoice | undefined, periodId = ''): InvoiceFormValues {
  return invoice
    ? { ...invoice, store: invoice.store ?? '', totalTwd: String(invoice.totalTwd ?? '') }
    : { ...EMPTY_PURCHASE, periodId, carrierId: null };
}

/** After adding an invoice, the form is cleared except for the period and the carrier. */
export function useInvoiceForm({
  invoice,
  initialPeriodId,
  onSaved,
}: InvoiceFormOptions): InvoiceFormState {
  const { saveInvoice } = useServices();
  const runWrite = useGuardedWrite();
  const [duplicateValues, setDuplicateValues] = useState<InvoiceFormValues | null>(null);

  const form = useForm({
    defaultValues: getDefaultValues(invoice, initialPeriodId),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: invoiceFormSchema },
    onSubmit: ({ value, formApi }) =>
      runWrite(async () => {
        try {
          onSaved(await saveInvoice(invoiceFormSchema.parse(value), invoice?.id));
          if (!invoice) {
            formApi.reset({ ...value, ...EMPTY_PURCHASE }, { keepDefaultValues: true });
          }
        } catch (error) {
          if (!(error instanceof RecordRuleError)) {
            throw error;
          }
          setDuplicateValues(value);
        }
      }),
  });
  const { values, isDefaultValue, isSubmitting } = useStore(form.store, (state) => state);

  return {
    values,
    isSubmitting,
    isDuplicate:
      values.number === duplicateValues?.number && values.periodId === duplicateValues.periodId,
    hasUnsavedInput: invoice
      ? !isDefaultValue
      : Boolean(values.number || values.store || values.totalTwd),
    isInvalid: (name) => form.state.errorMap.onDynamic?.[name] !== undefined,
    setValues(changes) {
      for (const [name, value] of Object.entries(changes)) {
        form.setFieldValue(name as FieldName, value);
      }
    },
    submitForm: () => form.handleSubmit(),
  };
}

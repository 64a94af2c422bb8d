import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { Invoice } from '@/domain/invoice';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';

interface DeleteInvoiceButtonProps {
  invoice: Invoice;
  onDeleted(): void;
}

export function DeleteInvoiceButton({
  invoice,
  onDeleted,
}: DeleteInvoiceButtonProps): ReactElement {
  const { t } = useTranslation();
  const { deleteInvoice, restoreInvoice } = useServices();
  const runWrite = useGuardedWrite();
  const showToast = useToast();

  function handleDeleted(): void {
    showToast({
      message: t('invoiceList.deleted'),
      action: { label: t('common.undo'), onPress: () => runWrite(() => restoreInvoice(invoice)) },
    });
    onDeleted();
  }

  return (
    <DeleteButton
      label={t('invoiceForm.delete')}
      confirmTitle={t('invoiceForm.deleteTitle', { number: invoice.number })}
      confirmMessage={t('invoiceForm.deleteMessage')}
      deleteRecord={() => deleteInvoice(invoice.id)}
      onDeleted={handleDeleted}
    />
  );
}

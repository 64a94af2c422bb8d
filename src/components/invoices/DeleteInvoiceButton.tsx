import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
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
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    if (await runWrite(() => deleteInvoice(invoice.id))) {
      showToast({
        message: t('invoiceList.deleted'),
        action: { label: t('common.undo'), onPress: () => runWrite(() => restoreInvoice(invoice)) },
      });
      onDeleted();
    }
  }

  return (
    <>
      <Button
        label={t('invoiceForm.delete')}
        icon="trash-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('invoiceForm.deleteTitle', { number: invoice.number })}
        message={t('invoiceForm.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

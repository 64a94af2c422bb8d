import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { Carrier } from '@/domain/carrier';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';

interface DeleteCarrierButtonProps {
  carrier: Carrier;
  onDeleted(): void;
}

export function DeleteCarrierButton({
  carrier,
  onDeleted,
}: DeleteCarrierButtonProps): ReactElement {
  const { t } = useTranslation();
  const { deleteCarrier } = useServices();
  const runWrite = useGuardedWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    if (await runWrite(() => deleteCarrier(carrier.id))) {
      onDeleted();
    }
  }

  return (
    <>
      <Button
        label={t('carriers.form.delete')}
        icon="trash-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('carriers.form.deleteTitle', { label: carrier.label })}
        message={t('carriers.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

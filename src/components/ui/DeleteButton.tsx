import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedWrite } from '@/hooks/useGuardedWrite';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteButtonProps {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  deleteRecord(): Promise<void>;
  onDeleted(): void;
}

/** Calls `deleteRecord` after a confirmation, and `onDeleted` if it succeeds. */
export function DeleteButton({
  label,
  confirmTitle,
  confirmMessage,
  deleteRecord,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const runWrite = useGuardedWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    if (await runWrite(deleteRecord)) {
      onDeleted();
    }
  }

  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={confirmTitle}
        message={confirmMessage}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

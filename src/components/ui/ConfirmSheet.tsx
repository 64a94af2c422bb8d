import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Text color="textMuted">{message}</Text>
      {children}
      <Button
        label={confirmLabel}
        variant="destructive"
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}

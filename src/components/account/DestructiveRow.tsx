import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type IconName, ListRow } from '@/components/ui';
import type { Tone } from '@/theme';

interface DestructiveRowProps {
  /** The parent of the keys `action`, `hint`, `title`, `message` and `confirm`. */
  textKey: 'account.deleteCloud' | 'account.clearDevice' | 'restore.replace' | 'restore.overwrite';
  icon: IconName;
  tone?: Tone;
  isDisabled?: boolean;
  onConfirm(): void;
  /** Shown in the confirmation sheet. */
  children?: ReactNode;
}

/** A row whose action runs only after a confirmation. */
export function DestructiveRow({
  textKey,
  onConfirm,
  children,
  ...rowProps
}: DestructiveRowProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        title={t(`${textKey}.action`)}
        subtitle={t(`${textKey}.hint`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
      >
        {children}
      </ConfirmSheet>
    </>
  );
}

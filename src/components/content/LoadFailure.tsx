import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

interface LoadFailureProps {
  title: string;
  onRetry(): void;
}

export function LoadFailure({ title, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="prize"
      title={title}
      message={t('content.connectionHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import type { CarrierExportError } from '@/domain/carrierExportError';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_EXPORT_MEGABYTES } from '@/services/carrierImport';

interface ImportRejectionProps {
  error: CarrierExportError;
}

export function ImportRejection({ error }: ImportRejectionProps): ReactElement {
  const { t } = useTranslation();
  const message = t(`carrierImport.error.${error.code}`, {
    maxMegabytes: MAX_EXPORT_MEGABYTES,
    value: error.value,
  });
  useAnnouncement(message);

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('carrierImport.error.title')}
      message={message}
    />
  );
}

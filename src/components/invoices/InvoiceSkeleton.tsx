import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Skeleton } from '@/components/ui';
import { fontSizes } from '@/theme';

export function InvoiceSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width="50%" height={fontSizes.subtitle} />
      <Skeleton width="80%" height={fontSizes.caption} />
    </Card>
  );
}

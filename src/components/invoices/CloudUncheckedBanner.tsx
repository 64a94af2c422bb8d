import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';

export function CloudUncheckedBanner(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card isList>
      <ListRow
        icon="cloud-outline"
        tone="info"
        title={t('result.cloudUnchecked')}
        subtitle={t('results.cloudUncheckedMessage')}
      />
    </Card>
  );
}

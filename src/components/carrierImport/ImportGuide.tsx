import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, ListRow, Text } from '@/components/ui';

const STEPS = [
  { name: 'signIn', icon: 'log-in-outline' },
  { name: 'download', icon: 'cloud-download-outline' },
  { name: 'choose', icon: 'document-text-outline' },
] as const;

export function ImportGuide(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Text color="textMuted">{t('carrierImport.guide.intro')}</Text>
      <Card isList>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="accent"
            title={t(`carrierImport.guide.${name}Title`)}
            subtitle={t(`carrierImport.guide.${name}Message`)}
          />
        ))}
      </Card>
      <Banner icon="lock-closed-outline" tone="info" message={t('carrierImport.guide.privacy')} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideSteps } from '@/components/carriers/GuideSteps';
import { Banner, Text } from '@/components/ui';

const STEPS = [
  { key: 'carrierImport.guide.signIn', icon: 'log-in-outline' },
  { key: 'carrierImport.guide.download', icon: 'cloud-download-outline' },
  { key: 'carrierImport.guide.choose', icon: 'document-text-outline' },
] as const;

export function ImportGuide(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Text color="textMuted">{t('carrierImport.guide.intro')}</Text>
      <GuideSteps steps={STEPS} />
      <Banner icon="lock-closed-outline" tone="info" message={t('carrierImport.guide.privacy')} />
    </>
  );
}

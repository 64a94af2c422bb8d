import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideSteps } from '@/components/carriers/GuideSteps';
import { Banner, Button, Header, Screen, Text } from '@/components/ui';
import { E_INVOICE_PLATFORM_URL } from '@/constants';
import type { RootScreenProps } from '@/navigation/types';

const STEPS = [
  { key: 'carriers.guide.visit', icon: 'globe-outline' },
  { key: 'carriers.guide.register', icon: 'person-add-outline' },
  { key: 'carriers.guide.save', icon: 'barcode-outline' },
] as const;

export function CarrierGuideScreen({ navigation }: RootScreenProps<'CarrierGuide'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      header={<Header title={t('carriers.guide.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <Button
            label={t('carriers.guide.openWebsite')}
            icon="open-outline"
            onPress={() => openBrowserAsync(E_INVOICE_PLATFORM_URL)}
          />
          <Button
            label={t('carriers.guide.haveCode')}
            variant="secondary"
            onPress={() => navigation.replace('CarrierForm')}
          />
        </>
      }
    >
      <Text color="textMuted">{t('carriers.guide.intro')}</Text>
      <GuideSteps steps={STEPS} />
      <Banner icon="shield-checkmark-outline" tone="info" message={t('carriers.guide.warning')} />
    </Screen>
  );
}

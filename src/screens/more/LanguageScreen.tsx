import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageGrid } from '@/components/language/LanguageGrid';
import { Header, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';
import type { RootScreenProps } from '@/navigation/types';

export function LanguageScreen({ navigation }: RootScreenProps<'Language'>): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useServices();
  const runWrite = useGuardedWrite();

  return (
    <Screen header={<Header title={t('more.language')} onBack={navigation.goBack} />}>
      <LanguageGrid onSelect={(language) => runWrite(() => updateSettings({ language }))} />
    </Screen>
  );
}

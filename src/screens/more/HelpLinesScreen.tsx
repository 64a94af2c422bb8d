import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpLineLanguages } from '@/components/helpLines/HelpLineLanguages';
import { HelpLineRow } from '@/components/helpLines/HelpLineRow';
import { Card, Header, Screen, SectionTitle } from '@/components/ui';
import { ADVICE_LINES, EMERGENCY_LINES } from '@/domain/helpLine';
import type { RootScreenProps } from '@/navigation/types';

export function HelpLinesScreen({ navigation }: RootScreenProps<'HelpLines'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<Header title={t('more.helpLines')} onBack={navigation.goBack} />}>
      <SectionTitle>{t('helpLines.emergencySection')}</SectionTitle>
      <Card isList>
        {EMERGENCY_LINES.map((helpLine) => (
          <HelpLineRow key={helpLine.number} helpLine={helpLine} tone="error" />
        ))}
      </Card>
      <SectionTitle>{t('helpLines.adviceSection')}</SectionTitle>
      {ADVICE_LINES.map((helpLine) => (
        <Card key={helpLine.number} isList>
          <HelpLineRow helpLine={helpLine} tone="success" />
          {helpLine.languages && <HelpLineLanguages helpLine={helpLine} />}
        </Card>
      ))}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CarrierSection } from '@/components/carriers/CarrierSection';
import { EntryActions } from '@/components/invoices/EntryActions';
import { NextDrawCard } from '@/components/invoices/NextDrawCard';
import { RecentPeriods } from '@/components/invoices/RecentPeriods';
import { UnclaimedCard } from '@/components/invoices/UnclaimedCard';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { Card, Header, IconButton, ListRow, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { TabScreenProps } from '@/navigation/types';

export function InvoicesHomeScreen({ navigation }: TabScreenProps<'Invoices'>): ReactElement {
  const { t } = useTranslation();
  const { refreshPeriods } = useServices();
  const addButton = (
    <IconButton
      icon="add-circle-outline"
      label={t('carriers.add')}
      onPress={() => navigation.navigate('CarrierForm')}
    />
  );

  return (
    <Screen
      header={<Header title={t('tabs.invoices')} actions={addButton} />}
      onRefresh={refreshPeriods}
    >
      <CarrierSection />
      <UnclaimedCard />
      <NextDrawCard />
      <EntryActions />
      <ReminderOffer />
      <RecentPeriods />
      <Card isList>
        <ListRow
          icon="cloud-download-outline"
          tone="accent"
          title={t('carrierImport.title')}
          subtitle={t('invoicesHome.importHint')}
          onPress={() => navigation.navigate('CarrierImport')}
        />
      </Card>
    </Screen>
  );
}

import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PeriodChips } from '@/components/invoices/PeriodChips';
import { PeriodOfflineBanner } from '@/components/invoices/PeriodOfflineBanner';
import { PeriodResult } from '@/components/invoices/PeriodResult';
import { WinningNumbers } from '@/components/invoices/WinningNumbers';
import { Header, IconButton, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import {
  findPeriod,
  formatReceiptPeriod,
  getNextDrawPeriodId,
  shiftPeriodId,
} from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

export function ResultsScreen({ navigation, route }: RootScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { recordsStore, refreshPeriods } = useServices();
  const periods = useStore(recordsStore, (state) => state.periods);
  const today = useToday();

  const latestPeriodId = periods[0]?.periodId ?? shiftPeriodId(getNextDrawPeriodId(today), -1);
  const periodId = route.params?.periodId ?? latestPeriodId;
  const period = findPeriod(periods, periodId);

  useEffect(() => {
    void refreshPeriods();
  }, [refreshPeriods]);

  const header = (
    <View style={styles.header}>
      <Header
        title={t('results.title')}
        subtitle={`${formatPeriod(periodId)} · ${formatReceiptPeriod(periodId)}`}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="receipt-outline"
            label={t('results.showInvoices')}
            onPress={() => navigation.navigate('InvoiceList', { periodId })}
          />
        }
      />
      <PeriodChips periodId={periodId} onChange={(id) => navigation.setParams({ periodId: id })} />
    </View>
  );

  return (
    <Screen header={header} onRefresh={refreshPeriods}>
      <PeriodOfflineBanner />
      <PeriodResult key={periodId} periodId={periodId} />
      {period && <WinningNumbers period={period} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.small },
});

import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, PullToRefresh } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { InvoiceWithResult } from '@/domain/invoiceResult';
import { searchInvoices } from '@/domain/invoiceSearch';
import { useInvoiceQuery } from '@/hooks/useInvoiceQuery';
import { spacing } from '@/theme';

import { InvoiceQueryFallback } from './InvoiceQueryFallback';
import { InvoiceRow } from './InvoiceRow';
import { PeriodOfflineBanner } from './PeriodOfflineBanner';
import { PeriodTotals } from './PeriodTotals';

interface InvoiceListProps {
  periodId: string;
  searchText: string;
}

function renderRow({ item }: ListRenderItemInfo<InvoiceWithResult>): ReactElement {
  return (
    <View style={styles.section}>
      <InvoiceRow {...item} />
    </View>
  );
}

export function InvoiceList({ periodId, searchText }: InvoiceListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getPeriodSummary, listPeriodInvoices, refreshPeriods } = useServices();
  const query = useInvoiceQuery(['list', periodId], async () => ({
    summary: await getPeriodSummary(periodId),
    entries: await listPeriodInvoices(periodId),
  }));
  const { summary, entries } = query.data ?? {};
  const matches = useMemo(() => searchInvoices(entries ?? [], searchText), [entries, searchText]);

  if (!summary) {
    return (
      <View style={styles.section}>
        <InvoiceQueryFallback query={query} />
      </View>
    );
  }
  const hasInvoices = summary.invoiceCount > 0;
  return (
    <FlashList
      data={matches}
      renderItem={renderRow}
      keyExtractor={({ invoice }) => invoice.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={refreshPeriods} />}
      ListHeaderComponent={
        <View style={styles.section}>
          <PeriodOfflineBanner />
          {hasInvoices && <PeriodTotals summary={summary} />}
        </View>
      }
      ListEmptyComponent={
        hasInvoices ? (
          <EmptyState
            icon="search-outline"
            title={t('invoiceList.noMatchTitle')}
            message={t('invoiceList.noMatchMessage')}
          />
        ) : (
          <EmptyState
            icon="receipt-outline"
            title={t('invoiceList.emptyTitle')}
            message={t('invoiceList.emptyMessage')}
            secondaryAction={{
              label: t('carrierImport.title'),
              onPress: () => navigation.navigate('CarrierImport'),
            }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
});

import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddInvoiceButtons } from '@/components/invoices/AddInvoiceButtons';
import { InvoiceList } from '@/components/invoices/InvoiceList';
import { PeriodChips } from '@/components/invoices/PeriodChips';
import { Header, Screen } from '@/components/ui';
import { formatReceiptPeriod, getPeriodId } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/types';

export function InvoiceListScreen({
  navigation,
  route,
}: RootScreenProps<'InvoiceList'>): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const periodId = route.params?.periodId ?? getPeriodId(today);

  const header = (
    <>
      <Header
        title={formatPeriod(periodId)}
        subtitle={t('invoiceList.onReceipt', { period: formatReceiptPeriod(periodId) })}
        onBack={navigation.goBack}
        search={{
          query: searchText,
          placeholder: t('invoiceList.searchPlaceholder'),
          onChangeQuery: setSearchText,
        }}
      />
      <PeriodChips periodId={periodId} onChange={(id) => navigation.setParams({ periodId: id })} />
    </>
  );

  return (
    <Screen header={header} footer={<AddInvoiceButtons periodId={periodId} />} isScrollable={false}>
      <InvoiceList key={periodId} periodId={periodId} searchText={deferredSearchText} />
    </Screen>
  );
}

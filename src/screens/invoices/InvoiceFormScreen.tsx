import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceForm } from '@/components/invoices/InvoiceForm';
import { InvoiceQueryFallback } from '@/components/invoices/InvoiceQueryFallback';
import { Header, Screen } from '@/components/ui';
import { useInvoice } from '@/hooks/useInvoice';
import type { RootScreenProps } from '@/navigation/types';

export function InvoiceFormScreen({
  navigation,
  route,
}: RootScreenProps<'InvoiceForm'>): ReactElement {
  const { t } = useTranslation();
  const { invoiceId, periodId } = route.params ?? {};
  const query = useInvoice(invoiceId);

  if (invoiceId !== undefined && query.data === undefined) {
    return (
      <Screen header={<Header title={t('invoiceForm.editTitle')} onBack={navigation.goBack} />}>
        <InvoiceQueryFallback query={query} />
      </Screen>
    );
  }
  return <InvoiceForm initialInvoice={query.data?.invoice} initialPeriodId={periodId} />;
}

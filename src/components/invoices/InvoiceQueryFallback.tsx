import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

import { InvoiceSkeleton } from './InvoiceSkeleton';

interface InvoiceQueryFallbackProps {
  query: UseQueryResult;
}

/** The loading or failed state of a `useInvoiceQuery` that has no data. */
export function InvoiceQueryFallback({ query }: InvoiceQueryFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (query.isError) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="error"
        message={t('invoiceList.loadFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return <InvoiceSkeleton />;
}

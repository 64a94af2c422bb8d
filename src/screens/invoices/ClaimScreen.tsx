import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimButton } from '@/components/invoices/ClaimButton';
import { ClaimDetails } from '@/components/invoices/ClaimDetails';
import { InvoiceQueryFallback } from '@/components/invoices/InvoiceQueryFallback';
import { EmptyState, Header, IconButton, Screen } from '@/components/ui';
import { getClaimState } from '@/domain/claim';
import { isWin } from '@/domain/invoiceResult';
import { formatReceiptPeriod } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useInvoice } from '@/hooks/useInvoice';
import { useToday } from '@/hooks/useToday';
import { useWinningPeriod } from '@/hooks/useWinningPeriod';
import type { RootScreenProps } from '@/navigation/types';

export function ClaimScreen({ navigation, route }: RootScreenProps<'Claim'>): ReactElement {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const query = useInvoice(invoiceId);
  const today = useToday();
  const { formatPeriod } = useFormatters();
  const period = useWinningPeriod(query.data?.invoice.periodId);
  const entry = query.data;

  const header = (
    <Header
      title={t('claim.title')}
      subtitle={
        period && `${formatPeriod(period.periodId)} · ${formatReceiptPeriod(period.periodId)}`
      }
      onBack={navigation.goBack}
      actions={
        entry && (
          <IconButton
            icon="create-outline"
            label={t('invoiceForm.editTitle')}
            onPress={() => navigation.replace('InvoiceForm', { invoiceId })}
          />
        )
      }
    />
  );

  if (entry === undefined) {
    return (
      <Screen header={header}>
        <InvoiceQueryFallback query={query} />
      </Screen>
    );
  }
  if (entry === null || !isWin(entry) || !period) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t('claim.noPrizeTitle')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const claimState = getClaimState(entry.invoice, period, today);
  return (
    <Screen
      header={header}
      footer={claimState !== 'closed' && <ClaimButton invoice={entry.invoice} />}
    >
      <ClaimDetails win={entry} schedule={period} claimState={claimState} />
    </Screen>
  );
}

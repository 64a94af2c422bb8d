import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card } from '@/components/ui';
import type { ClaimState } from '@/domain/claim';
import type { Win } from '@/domain/invoiceResult';
import type { PeriodSchedule } from '@/domain/period';

import { ClaimGuide } from './ClaimGuide';
import { ClaimVenues } from './ClaimVenues';
import { InvoiceOverview } from './InvoiceOverview';
import { PayoutCard } from './PayoutCard';
import { PrizeCard } from './PrizeCard';

interface ClaimDetailsProps {
  win: Win;
  schedule: PeriodSchedule;
  claimState: ClaimState;
}

export function ClaimDetails({ win, schedule, claimState }: ClaimDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { prize, amountTwd } = win.result;

  return (
    <>
      <PrizeCard
        title={t(`prize.${prize}`)}
        amountTwd={amountTwd}
        claimState={claimState}
        schedule={schedule}
      />
      <Card>
        <InvoiceOverview {...win} />
      </Card>
      {(claimState === 'notOpen' || claimState === 'open') && (
        <>
          <PayoutCard amountTwd={amountTwd} />
          <ClaimGuide wins={[win]} schedule={schedule} />
          <ClaimVenues amountTwd={amountTwd} />
          <Banner icon="warning-outline" tone="prize" message={t('claim.fraudWarning')} />
        </>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card } from '@/components/ui';
import type { ClaimState } from '@/domain/claim';
import type { Win } from '@/domain/invoiceResult';
import type { PeriodSchedule } from '@/domain/period';

import { ClaimGuide } from './ClaimGuide';
import { ClaimVenues } from './ClaimVenues';
import { CloudUncheckedBanner } from './CloudUncheckedBanner';
import { InvoiceNumber } from './InvoiceNumber';
import { PayoutRows } from './PayoutRows';
import { PrizeCard } from './PrizeCard';
import { PurchaseCaption } from './PurchaseCaption';

interface ClaimDetailsProps {
  win: Win;
  schedule: PeriodSchedule;
  claimState: ClaimState;
}

export function ClaimDetails({ win, schedule, claimState }: ClaimDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { prize, amountTwd, isCloudUnchecked } = win.result;
  const isClaimable = claimState === 'notOpen' || claimState === 'open';

  return (
    <>
      <PrizeCard
        title={t(`prize.${prize}`)}
        amountTwd={amountTwd}
        claimState={claimState}
        schedule={schedule}
      />
      <Card>
        <View>
          <InvoiceNumber number={win.invoice.number} result={win.result} variant="subtitle" />
          <PurchaseCaption invoice={win.invoice} />
        </View>
        {isClaimable && <PayoutRows amountTwd={amountTwd} />}
      </Card>
      {isClaimable && (
        <>
          {isCloudUnchecked && <CloudUncheckedBanner />}
          <ClaimGuide wins={[win]} schedule={schedule} />
          <ClaimVenues amountTwd={amountTwd} />
          <Banner icon="warning-outline" tone="prize" message={t('claim.fraudWarning')} />
        </>
      )}
    </>
  );
}

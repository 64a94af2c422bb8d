import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getClaimWindowState } from '@/domain/claim';
import type { Win } from '@/domain/invoiceResult';
import type { PeriodSchedule } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { ClaimSteps } from './ClaimSteps';

interface ClaimGuideProps {
  /** In descending order of amount, so that the venue of the first one pays the others too. */
  wins: Win[];
  schedule: PeriodSchedule;
}

export function ClaimGuide({ wins, schedule }: ClaimGuideProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const today = useToday();
  const paperWin = wins.find(({ invoice }) => !invoice.isCloudInvoice);
  const cloudWin = wins.find(({ invoice }) => invoice.isCloudInvoice);

  return (
    <>
      {getClaimWindowState(schedule, today) === 'notOpen' && (
        <Banner
          icon="time-outline"
          tone="info"
          message={t('claim.notOpenMessage', { date: formatLongDate(schedule.claimStart) })}
        />
      )}
      {paperWin && (
        <>
          <ClaimSteps {...paperWin} />
          <Banner icon="receipt-outline" message={t('claim.keepPaper')} />
        </>
      )}
      {cloudWin && <ClaimSteps {...cloudWin} />}
    </>
  );
}

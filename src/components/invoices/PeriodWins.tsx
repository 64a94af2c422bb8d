import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui';
import { getClaimWindowState } from '@/domain/claim';
import { type PeriodSummary, selectUnclaimedWins } from '@/domain/periodSummary';
import { useToday } from '@/hooks/useToday';

import { ClaimGuide } from './ClaimGuide';
import { CloudUncheckedBanner } from './CloudUncheckedBanner';
import { PrizeCard } from './PrizeCard';
import { WinRow } from './WinRow';

interface PeriodWinsProps {
  summary: PeriodSummary;
}

export function PeriodWins({ summary }: PeriodWinsProps): ReactElement {
  const { t } = useTranslation();
  const { schedule, wins, invoiceCount, wonTwd, unclaimedTwd } = summary;
  const windowState = getClaimWindowState(schedule, useToday());
  const unclaimedWins = selectUnclaimedWins(wins);

  return (
    <>
      <PrizeCard
        title={t('results.winCount', { winCount: wins.length, count: invoiceCount })}
        amountTwd={wonTwd}
        unclaimedTwd={unclaimedTwd}
        claimState={unclaimedWins.length > 0 ? windowState : 'claimed'}
        schedule={schedule}
      />
      <Card>
        {wins.map((win) => (
          <WinRow key={win.invoice.id} {...win} />
        ))}
      </Card>
      {summary.cloudUncheckedCount > 0 && <CloudUncheckedBanner />}
      {unclaimedTwd > 0 && <ClaimGuide wins={unclaimedWins} schedule={schedule} />}
    </>
  );
}

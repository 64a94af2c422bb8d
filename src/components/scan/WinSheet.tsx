import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrizeCard } from '@/components/invoices/PrizeCard';
import { ReceiptSummary } from '@/components/scan/ReceiptSummary';
import { Banner, Button, Sheet } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { getClaimWindowState } from '@/domain/claim';
import type { Win } from '@/domain/invoiceResult';
import { getPeriodSchedule } from '@/domain/period';
import { useToday } from '@/hooks/useToday';
import { useWinningPeriod } from '@/hooks/useWinningPeriod';

interface WinSheetProps {
  win: Win;
  onDismiss(): void;
  onOpenClaim(invoiceId: string): void;
}

export function WinSheet({ win, onDismiss, onOpenClaim }: WinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { id, periodId } = win.invoice;
  const schedule = useWinningPeriod(periodId) ?? getPeriodSchedule(periodId);
  const claimState = getClaimWindowState(schedule, useToday());

  useEffect(() => {
    haptics.notifySuccess();
  }, [haptics, id]);

  function openClaim(): void {
    onDismiss();
    onOpenClaim(id);
  }

  return (
    <Sheet isVisible title={t('scan.winTitle')} onClose={onDismiss}>
      <PrizeCard
        title={t(`prize.${win.result.prize}`)}
        amountTwd={win.result.amountTwd}
        claimState={claimState}
        schedule={schedule}
      />
      <ReceiptSummary {...win} />
      <Banner icon="receipt-outline" tone="prize" message={t('scan.keepReceipt')} />
      <Button label={t('scan.nextReceipt')} onPress={onDismiss} />
      <Button label={t('scan.howToClaim')} variant="secondary" onPress={openClaim} />
    </Sheet>
  );
}

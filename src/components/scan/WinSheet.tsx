import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PrizeCard } from '@/components/invoices/PrizeCard';
import { ReceiptSummary } from '@/components/scan/ReceiptSummary';
import { Banner, Button, SheetPanel } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { getClaimWindowState } from '@/domain/claim';
import type { Win } from '@/domain/invoiceResult';
import { getPeriodSchedule } from '@/domain/period';
import { useBackButton } from '@/hooks/useBackButton';
import { useToday } from '@/hooks/useToday';
import { useWinningPeriod } from '@/hooks/useWinningPeriod';

interface WinSheetProps {
  win: Win;
  onDismiss(): void;
}

export function WinSheet({ win, onDismiss }: WinSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { id, periodId } = win.invoice;
  const schedule = useWinningPeriod(periodId) ?? getPeriodSchedule(periodId);
  const claimState = getClaimWindowState(schedule, useToday());
  const title = t('scan.winTitle');
  useBackButton(onDismiss);

  useEffect(() => {
    haptics.notifySuccess();
  }, [haptics, id]);

  function openClaim(): void {
    onDismiss();
    navigation.navigate('Claim', { invoiceId: id });
  }

  return (
    <View role="dialog" aria-label={title} aria-modal style={StyleSheet.absoluteFill}>
      <SheetPanel title={title} onClose={onDismiss}>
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
      </SheetPanel>
    </View>
  );
}

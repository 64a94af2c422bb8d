import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TotalsCard } from '@/components/invoices/TotalsCard';
import { CameraPanel } from '@/components/scan/CameraPanel';
import { ScanCard, ScanCardPlaceholder } from '@/components/scan/ScanCard';
import { WinOverlay } from '@/components/scan/WinOverlay';
import { Banner, Header, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { Invoice } from '@/domain/invoice';
import { sumPrizeAmounts } from '@/domain/invoiceResult';
import { useClaimableWins } from '@/hooks/useClaimableWins';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';
import type { RootScreenProps } from '@/navigation/types';
import { createScanSession } from '@/services/scan/scanSession';

export function ScanScreen({ navigation }: RootScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const runWrite = useGuardedWrite();
  const showToast = useToast();
  const [session] = useState(() => createScanSession(services, services.adapters.haptics));
  const { scans, failedDrafts, hint } = useStore(session.store);
  const wins = useClaimableWins(scans);
  const latestScan = scans.at(-1);

  useEffect(
    () => navigation.addListener('focus', () => session.refreshScans().catch(console.warn)),
    [navigation, session],
  );

  async function undoScan({ id, number }: Invoice): Promise<void> {
    await session.undoScan(id);
    showToast({ message: t('scan.undone', { number }) });
  }

  return (
    <WinOverlay wins={wins}>
      <Screen header={<Header title={t('scan.title')} onBack={navigation.goBack} />}>
        {failedDrafts.length > 0 && (
          <Banner
            icon="alert-circle"
            tone="error"
            message={t('scan.saveFailed', { count: failedDrafts.length })}
            action={{ label: t('common.retry'), onPress: session.retryFailedScans }}
          />
        )}
        <CameraPanel
          hint={t(`scan.hint.${hint}`)}
          isWrongCode={hint !== 'default'}
          onScan={session.handlePayload}
          onTypeInstead={() => navigation.replace('InvoiceForm')}
        >
          {latestScan ? (
            <ScanCard
              scan={latestScan}
              onUndo={() => runWrite(() => undoScan(latestScan.invoice))}
            />
          ) : (
            <ScanCardPlaceholder />
          )}
          <TotalsCard
            totals={[
              { label: t('scan.scannedCount'), value: scans.length },
              { label: t('scan.winCount'), value: wins.length },
              {
                label: t('scan.amountToClaim'),
                value: sumPrizeAmounts(wins),
                isHighlighted: wins.length > 0,
              },
            ]}
          />
        </CameraPanel>
      </Screen>
    </WinOverlay>
  );
}

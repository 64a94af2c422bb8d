import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanCard } from '@/components/scan/ScanCard';
import { WinSheet } from '@/components/scan/WinSheet';
import { Text } from '@/components/ui';
import type { SavedScan } from '@/domain/scanResult';
import { useClaimableWins } from '@/hooks/useClaimableWins';

interface SavedNumberProps {
  scan: SavedScan;
  onUndo(): void;
  onOpenClaim(invoiceId: string): void;
}

export function SavedNumber({ scan, onUndo, onOpenClaim }: SavedNumberProps): ReactElement {
  const { t } = useTranslation();
  const [win] = useClaimableWins([scan]);
  const [isWinDismissed, setIsWinDismissed] = useState(false);

  return (
    <>
      <ScanCard scan={scan} onUndo={onUndo} />
      <Text variant="caption" color="textMuted" align="center">
        {t('quickCheck.nextHint')}
      </Text>
      {win && !isWinDismissed && (
        <WinSheet win={win} onDismiss={() => setIsWinDismissed(true)} onOpenClaim={onOpenClaim} />
      )}
    </>
  );
}

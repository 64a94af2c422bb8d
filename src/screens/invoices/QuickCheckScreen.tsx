import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { FullNumberForm } from '@/components/quickCheck/FullNumberForm';
import { Keypad } from '@/components/quickCheck/Keypad';
import { NumbersUnavailable } from '@/components/quickCheck/NumbersUnavailable';
import { PeriodSwitch } from '@/components/quickCheck/PeriodSwitch';
import { SuffixCard } from '@/components/quickCheck/SuffixCard';
import { ScanCard } from '@/components/scan/ScanCard';
import { WinOverlay } from '@/components/scan/WinOverlay';
import { Header, Screen, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { formatReceiptPeriod } from '@/domain/period';
import { useClaimableWins } from '@/hooks/useClaimableWins';
import { useQuickCheck } from '@/hooks/useQuickCheck';
import type { RootScreenProps } from '@/navigation/types';
import { MAX_PINNED_FONT_SCALE } from '@/theme';

/** Below this window height, divided by the font scale, the period switch displaces the answer. */
const MIN_SCALED_WINDOW_HEIGHT = 660;

export function QuickCheckScreen({ navigation }: RootScreenProps<'QuickCheck'>): ReactElement {
  const { t } = useTranslation();
  const periods = useStore(useServices().recordsStore, (state) => state.periods);
  const [periodId, setPeriodId] = useState<string | null>(null);
  const { step, setStep, editSuffix, saveNumber, undoSave, ...state } = useQuickCheck();
  const wins = useClaimableWins(step.name === 'saved' ? [step.scan] : []);
  const { height, fontScale } = useWindowDimensions();
  const isSwitchHidden = state.digits !== '' && height / fontScale < MIN_SCALED_WINDOW_HEIGHT;

  // Selected once, so that a draw that arrives while the user types does not change the period.
  if (periodId === null && periods[0]) {
    setPeriodId(periods[0].periodId);
  }
  const period = periods.find((candidate) => candidate.periodId === periodId);

  const header = (
    <Header
      title={t('quickCheck.title')}
      subtitle={
        period && isSwitchHidden
          ? t('invoiceList.onReceipt', { period: formatReceiptPeriod(period.periodId) })
          : t('quickCheck.subtitle')
      }
      onBack={navigation.goBack}
    />
  );
  if (!period) {
    return (
      <Screen header={header}>
        <NumbersUnavailable />
      </Screen>
    );
  }

  function selectPeriod(selectedPeriodId: string): void {
    setPeriodId(selectedPeriodId);
    editSuffix({ type: 'clearDigits' });
  }

  const keypad = (
    <>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {t('quickCheck.checkedCount', { count: state.checkedCount })}
        {' · '}
        {t('quickCheck.matchCount', { count: state.matchCount })}
      </Text>
      <Keypad
        onDigit={(digit) => editSuffix({ type: 'appendDigit', digit, numbers: period })}
        onDelete={() => editSuffix({ type: 'deleteDigit' })}
        onClear={() => editSuffix({ type: 'clearDigits' })}
      />
    </>
  );

  return (
    <WinOverlay wins={wins}>
      <Screen header={header} footer={step.name !== 'fullNumber' && keypad}>
        {!isSwitchHidden && <PeriodSwitch periodId={period.periodId} onChange={selectPeriod} />}
        {step.name === 'suffix' && (
          <SuffixCard
            digits={state.digits}
            match={state.match}
            period={period}
            onEnterFullNumber={() => setStep({ name: 'fullNumber' })}
          />
        )}
        {step.name === 'fullNumber' && (
          <FullNumberForm
            suffix={state.digits}
            onSubmit={(number) => saveNumber(number, period.periodId)}
            onCancel={() => setStep({ name: 'suffix' })}
          />
        )}
        {step.name === 'saved' && (
          <>
            <ScanCard scan={step.scan} onUndo={() => undoSave(step.scan)} />
            <Text variant="caption" color="textMuted" align="center">
              {t('quickCheck.nextHint')}
            </Text>
          </>
        )}
      </Screen>
    </WinOverlay>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { buildTypedDraft } from '@/domain/invoiceInput';
import {
  INITIAL_QUICK_CHECK_STATE,
  reduceQuickCheck,
  type QuickCheckAction,
  type QuickCheckState,
} from '@/domain/quickCheck';
import type { SavedScan } from '@/domain/scanResult';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';
import { reloadScans, revertScan, saveScan } from '@/services/scan/scanWrites';

type QuickCheckStep =
  { name: 'suffix' } | { name: 'fullNumber' } | { name: 'saved'; scan: SavedScan };

interface QuickCheck extends QuickCheckState {
  step: QuickCheckStep;
  setStep(step: QuickCheckStep): void;
  /** Applies a keypad action, and returns to the `suffix` step. */
  editSuffix(action: QuickCheckAction): void;
  saveNumber(number: string, periodId: string): Promise<boolean>;
  undoSave(scan: SavedScan): Promise<boolean>;
}

export function useQuickCheck(): QuickCheck {
  const services = useServices();
  const navigation = useNavigation();
  const runWrite = useGuardedWrite();
  const [state, dispatch] = useReducer(reduceQuickCheck, INITIAL_QUICK_CHECK_STATE);
  const [step, setStep] = useState<QuickCheckStep>({ name: 'suffix' });

  useEffect(() => {
    if (step.name !== 'saved') {
      return undefined;
    }
    // The claim steps can mark, edit or delete the saved invoice.
    return navigation.addListener('focus', () =>
      reloadScans(services, [step.scan]).then(
        ([scan]) => setStep(scan ? { name: 'saved', scan } : { name: 'suffix' }),
        console.warn,
      ),
    );
  }, [navigation, services, step]);

  return {
    ...state,
    step,
    setStep,
    editSuffix(action) {
      dispatch(action);
      setStep({ name: 'suffix' });
    },
    saveNumber: (number, periodId) =>
      runWrite(async () => {
        const input = {
          number,
          periodId,
          date: null,
          store: null,
          totalTwd: null,
          carrierId: null,
        };
        setStep({ name: 'saved', scan: await saveScan(services, buildTypedDraft(input)) });
      }),
    undoSave: (scan) =>
      runWrite(async () => {
        await revertScan(services, scan);
        setStep({ name: 'suffix' });
      }),
  };
}

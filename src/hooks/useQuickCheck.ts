import { useReducer, useState } from 'react';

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
import { revertScan, saveScan } from '@/services/scan/scanWrites';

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
  const guardWrite = useGuardedWrite();
  const [state, dispatch] = useReducer(reduceQuickCheck, INITIAL_QUICK_CHECK_STATE);
  const [step, setStep] = useState<QuickCheckStep>({ name: 'suffix' });

  return {
    ...state,
    step,
    setStep,
    editSuffix(action) {
      dispatch(action);
      setStep({ name: 'suffix' });
    },
    saveNumber: (number, periodId) =>
      guardWrite(async () => {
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
      guardWrite(async () => {
        await revertScan(services, scan);
        setStep({ name: 'suffix' });
      }),
  };
}

import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { CarrierExport } from '@/domain/carrierExport';
import { CarrierExportError } from '@/domain/carrierExportError';
import type { CarrierImportPlan } from '@/domain/carrierImport';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';
import {
  type CarrierImportPreview,
  importCarrierInvoices,
  previewCarrierImport,
} from '@/services/carrierImport';

type CarrierImportState =
  | { step: 'guide' }
  | { step: 'rejected'; error: CarrierExportError }
  | { step: 'preview'; preview: CarrierImportPreview }
  | { step: 'done'; plan: CarrierImportPlan };

export interface CarrierImportFlow {
  state: CarrierImportState;
  activeTask: 'reading' | 'saving' | null;
  chooseFile: () => Promise<void>;
  confirmImport: (carrierExport: CarrierExport) => Promise<void>;
}

export function useCarrierImport(): CarrierImportFlow {
  const services = useServices();
  const runWrite = useGuardedWrite();
  const [state, setState] = useState<CarrierImportState>({ step: 'guide' });
  const [activeTask, setActiveTask] = useState<CarrierImportFlow['activeTask']>(null);

  async function chooseFile(): Promise<void> {
    setActiveTask('reading');
    try {
      const preview = await previewCarrierImport(services);
      if (preview) {
        setState({ step: 'preview', preview });
      }
    } catch (cause) {
      const error =
        cause instanceof CarrierExportError ? cause : new CarrierExportError('unreadable');
      setState({ step: 'rejected', error });
    }
    setActiveTask(null);
  }

  async function confirmImport(carrierExport: CarrierExport): Promise<void> {
    setActiveTask('saving');
    await runWrite(async () => {
      setState({ step: 'done', plan: await importCarrierInvoices(services, carrierExport) });
      services.adapters.haptics.notifySuccess();
    });
    setActiveTask(null);
  }

  return { state, activeTask, chooseFile, confirmImport };
}

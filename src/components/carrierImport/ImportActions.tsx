import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { E_INVOICE_PLATFORM_URL } from '@/constants';
import { hasChanges, listChangedEntries } from '@/domain/carrierImport';
import type { CarrierImportFlow } from '@/hooks/useCarrierImport';

interface ImportActionsProps {
  flow: CarrierImportFlow;
  onDone(): void;
}

export function ImportActions({ flow, onDone }: ImportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { state, activeTask, chooseFile, confirmImport } = flow;

  if (state.step === 'done') {
    return <Button label={t('common.done')} onPress={onDone} />;
  }

  const preview = state.step === 'preview' && hasChanges(state.preview.plan) ? state.preview : null;
  return (
    <>
      {preview && (
        <Button
          label={
            preview.plan.new.length > 0
              ? t('carrierImport.preview.import', { count: preview.plan.new.length })
              : t('carrierImport.preview.update', {
                  count: listChangedEntries(preview.plan).length,
                })
          }
          isLoading={activeTask === 'saving'}
          isDisabled={activeTask !== null}
          onPress={() => confirmImport(preview.carrierExport)}
        />
      )}
      <Button
        label={t(`carrierImport.${state.step === 'guide' ? 'chooseFile' : 'chooseAnotherFile'}`)}
        icon="document-text-outline"
        variant={preview ? 'secondary' : 'primary'}
        isLoading={activeTask === 'reading'}
        isDisabled={activeTask !== null}
        onPress={chooseFile}
      />
      {state.step !== 'preview' && (
        <Button
          label={t('carriers.guide.openWebsite')}
          icon="open-outline"
          variant="secondary"
          // The system browser, because the in-app browser of iOS has no download manager.
          onPress={() => openURL(E_INVOICE_PLATFORM_URL)}
        />
      )}
    </>
  );
}

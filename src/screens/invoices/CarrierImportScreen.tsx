import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportActions } from '@/components/carrierImport/ImportActions';
import { ImportGuide } from '@/components/carrierImport/ImportGuide';
import { ImportOutcome } from '@/components/carrierImport/ImportOutcome';
import { ImportPreview } from '@/components/carrierImport/ImportPreview';
import { ImportRejection } from '@/components/carrierImport/ImportRejection';
import { Header, Screen } from '@/components/ui';
import { useCarrierImport } from '@/hooks/useCarrierImport';
import type { RootScreenProps } from '@/navigation/types';

export function CarrierImportScreen({
  navigation,
}: RootScreenProps<'CarrierImport'>): ReactElement {
  const { t } = useTranslation();
  const flow = useCarrierImport();
  const { state } = flow;
  const preview = state.step === 'preview' ? state.preview : undefined;

  return (
    <Screen
      header={
        <Header
          title={t('carrierImport.title')}
          subtitle={preview?.fileName}
          onBack={navigation.goBack}
        />
      }
      footer={<ImportActions flow={flow} onDone={navigation.goBack} />}
      isScrollable={!preview}
    >
      {state.step === 'guide' && <ImportGuide />}
      {state.step === 'rejected' && <ImportRejection error={state.error} />}
      {preview && <ImportPreview plan={preview.plan} />}
      {state.step === 'done' && <ImportOutcome importedCount={state.plan.new.length} />}
    </Screen>
  );
}

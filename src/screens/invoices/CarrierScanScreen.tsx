import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraPanel } from '@/components/scan/CameraPanel';
import { Header, Screen } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { carrierCodeSchema } from '@/domain/carrier';
import type { RootScreenProps } from '@/navigation/types';

/** Some decoders report the start and stop characters of Code 39. */
const START_AND_STOP_PATTERN = /^\*|\*$/g;

export function CarrierScanScreen({ navigation }: RootScreenProps<'CarrierScan'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const [isWrongCode, setIsWrongCode] = useState(false);

  function handlePayload(payload: string): void {
    // The camera keeps reporting frames during the closing transition.
    if (!navigation.isFocused()) {
      return;
    }

    const code = carrierCodeSchema.safeParse(payload.replace(START_AND_STOP_PATTERN, ''));
    if (code.success) {
      haptics.notifySuccess();
      navigation.popTo('CarrierForm', { scannedCode: code.data }, { merge: true });
    } else {
      setIsWrongCode(true);
    }
  }

  return (
    <Screen header={<Header title={t('carrierScan.title')} onBack={navigation.goBack} />}>
      <CameraPanel
        hint={t(isWrongCode ? 'carrierScan.invalid' : 'carrierScan.hint')}
        isWrongCode={isWrongCode}
        onScan={handlePayload}
        onTypeInstead={navigation.goBack}
      />
    </Screen>
  );
}

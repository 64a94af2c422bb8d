import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CarrierForm } from '@/components/carriers/CarrierForm';
import { EmptyState, Header, Screen } from '@/components/ui';
import { MAX_CARRIER_COUNT } from '@/domain/carrier';
import { useCarriers } from '@/hooks/useCarriers';
import type { RootScreenProps } from '@/navigation/types';

export function CarrierFormScreen({
  navigation,
  route,
}: RootScreenProps<'CarrierForm'>): ReactElement {
  const { t } = useTranslation();
  // A snapshot, so that a save or a deletion does not change the screen while it closes.
  const [initialCarriers] = useState(useCarriers());
  const carrier = initialCarriers.find(({ id }) => id === route.params?.carrierId);
  const header = (
    <Header title={t(carrier ? 'carriers.edit' : 'carriers.add')} onBack={navigation.goBack} />
  );

  function openScanner(): void {
    navigation.setParams({ scannedCode: undefined });
    navigation.navigate('CarrierScan');
  }

  if (!carrier && initialCarriers.length >= MAX_CARRIER_COUNT) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="albums-outline"
          title={t('carriers.form.limitError', { maxCount: MAX_CARRIER_COUNT })}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <CarrierForm
      header={header}
      carrier={carrier}
      scannedCode={route.params?.scannedCode}
      onScanCode={openScanner}
    />
  );
}

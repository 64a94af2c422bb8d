import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CarrierPager } from '@/components/carriers/CarrierPager';
import { CashierPhrase } from '@/components/carriers/CashierPhrase';
import { CheckoutBarcode } from '@/components/carriers/CheckoutBarcode';
import { FirstCarrierCard } from '@/components/carriers/FirstCarrierCard';
import { Button, Header, IconButton, Screen } from '@/components/ui';
import { useBarcodeMode } from '@/hooks/useBarcodeMode';
import { useCarriers } from '@/hooks/useCarriers';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

export function CarrierBarcodeScreen({
  navigation,
  route,
}: RootScreenProps<'CarrierBarcode'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isNarrow, setIsNarrow] = useState(false);
  const carriers = useCarriers();
  const carrier = carriers.find(({ id }) => id === route.params?.carrierId) ?? carriers[0];
  useBarcodeMode(isFocused && carrier !== undefined);

  if (!carrier) {
    return (
      <Screen header={<Header title={t('carriers.add')} onClose={navigation.goBack} />}>
        <FirstCarrierCard />
      </Screen>
    );
  }

  return (
    <Screen
      background="paper"
      header={
        <Header
          title={carrier.label}
          color="onPaper"
          onClose={navigation.goBack}
          actions={
            <IconButton
              icon="create-outline"
              label={t('carriers.edit')}
              onPress={() => navigation.navigate('CarrierForm', { carrierId: carrier.id })}
            />
          }
        />
      }
    >
      {isFocused && <StatusBar style="dark" />}
      <View style={styles.barcodeArea}>
        <CarrierPager
          // A new order remounts the pager on the page of `carrier`.
          key={carriers.map(({ id }) => id).join()}
          carriers={carriers}
          carrierId={carrier.id}
          renderCarrier={({ code }) => <CheckoutBarcode code={code} isNarrow={isNarrow} />}
          onChange={(carrierId) => navigation.setParams({ carrierId })}
        />
        <Button
          label={t(isNarrow ? 'carriers.barcode.widen' : 'carriers.barcode.narrow')}
          icon={isNarrow ? 'expand-outline' : 'contract-outline'}
          variant="paper"
          isCompact
          onPress={() => setIsNarrow(!isNarrow)}
          style={styles.widthButton}
        />
      </View>
      <CashierPhrase />
    </Screen>
  );
}

const styles = StyleSheet.create({
  barcodeArea: { flexGrow: 1, justifyContent: 'center', gap: spacing.gutter },
  widthButton: { alignSelf: 'center', maxWidth: '100%' },
});

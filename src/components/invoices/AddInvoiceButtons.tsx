import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/theme';

/** In a narrower row the buttons stack, so that no label breaks inside a word. */
const MIN_BUTTON_WIDTH = 132;

interface AddInvoiceButtonsProps {
  periodId: string;
}

export function AddInvoiceButtons({ periodId }: AddInvoiceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <Button
        label={t('invoicesHome.typeIn')}
        icon="create-outline"
        variant="secondary"
        onPress={() => navigation.navigate('InvoiceForm', { periodId })}
        style={styles.button}
      />
      <Button
        label={t('invoicesHome.scan')}
        icon="scan-outline"
        onPress={() => navigation.navigate('Scan')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH },
});

import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { spacing } from '@/theme';

import { Barcode } from './Barcode';

const BARCODE_HEIGHT = 168;

/** About 38 mm, which fits the scanners that cannot span a large phone. */
const NARROW_WIDTH = 240;

interface CheckoutBarcodeProps {
  code: string;
  isNarrow: boolean;
}

export function CheckoutBarcode({ code, isNarrow }: CheckoutBarcodeProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showToast({ message: t('carriers.barcode.copied') });
  }

  return (
    <View style={styles.container}>
      <View style={isNarrow && styles.narrow}>
        <Barcode code={code} height={BARCODE_HEIGHT} />
      </View>
      <View style={styles.codeRow}>
        <Text variant="display" font="mono" color="onPaper" language="en" style={styles.code}>
          {code}
        </Text>
        <IconButton
          icon="copy-outline"
          label={t('carriers.barcode.copy')}
          color="onPaperMuted"
          onPress={copyCode}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny },
  narrow: { width: NARROW_WIDTH, alignSelf: 'center' },
  codeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  code: { paddingLeft: spacing.card, letterSpacing: spacing.tiny },
});

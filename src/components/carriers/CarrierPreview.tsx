import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { carrierCodeSchema } from '@/domain/carrier';
import { colors, radii, sizes, spacing } from '@/theme';

import { CARRIER_CARD_MIN_HEIGHT, CarrierCard } from './CarrierCard';

interface CarrierPreviewProps {
  label: string;
  typedCode: string;
}

export function CarrierPreview({ label, typedCode }: CarrierPreviewProps): ReactElement {
  const { t } = useTranslation();
  const code = carrierCodeSchema.safeParse(typedCode).data;

  if (code) {
    return (
      <View>
        <CarrierCard label={label} code={code} />
      </View>
    );
  }
  return (
    <View style={styles.placeholder}>
      <Icon name="barcode-outline" size="illustration" color="textMuted" />
      <Text variant="caption" color="textMuted" align="center">
        {t('carriers.form.preview')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: CARRIER_CARD_MIN_HEIGHT,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});

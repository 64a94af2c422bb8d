import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import { Barcode } from './Barcode';

/** Not a valid carrier code, so that a cashier's scanner rejects the illustration. */
const ILLUSTRATION_CODE = 'ONGLAI';
const ILLUSTRATION_BAR_HEIGHT = 46;

export function FirstCarrierCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <View style={styles.illustration} aria-hidden>
        <View style={styles.backCard} />
        <View style={styles.frontCard}>
          <Barcode code={ILLUSTRATION_CODE} height={ILLUSTRATION_BAR_HEIGHT} />
        </View>
      </View>
      <Text role="heading" variant="subtitle" font="bold" align="center">
        {t('carriers.emptyTitle')}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {t('carriers.emptyMessage')}
      </Text>
      <View>
        <Button label={t('carriers.add')} onPress={() => navigation.navigate('CarrierForm')} />
        <Button
          label={t('carriers.noCarrierYet')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('CarrierGuide')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.tiny },
  illustration: {
    width: 192,
    alignSelf: 'center',
    marginVertical: spacing.gap,
    transform: [{ rotate: '-4deg' }],
  },
  backCard: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.image,
    backgroundColor: colors.accent,
    transform: [{ translateX: spacing.small }, { translateY: spacing.small }],
  },
  frontCard: {
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.card,
    borderRadius: radii.image,
    backgroundColor: colors.paper,
  },
});

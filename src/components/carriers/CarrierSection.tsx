import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { Carrier } from '@/domain/carrier';
import { useCarriers } from '@/hooks/useCarriers';
import { colors, radii, spacing } from '@/theme';

import { CarrierCard } from './CarrierCard';
import { CarrierPager } from './CarrierPager';
import { FirstCarrierCard } from './FirstCarrierCard';

function CarrierCards(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const carriers = useCarriers();
  const [carrierId, setCarrierId] = useState<string>();

  function renderCarrier({ id, label, code, isDefault }: Carrier): ReactElement {
    return (
      <Touchable
        aria-label={t('carriers.openBarcode', { label })}
        onPress={() => navigation.navigate('CarrierBarcode', { carrierId: id })}
        style={styles.page}
      >
        <CarrierCard
          label={label}
          code={code}
          accessory={
            <>
              {isDefault && (
                <View style={styles.badge}>
                  <Text variant="label" font="bold" color="onPaper">
                    {t('carriers.default')}
                  </Text>
                </View>
              )}
              <Icon name="expand-outline" size="small" color="onPaper" />
            </>
          }
        />
      </Touchable>
    );
  }

  return (
    <CarrierPager
      carriers={carriers}
      carrierId={carrierId}
      renderCarrier={renderCarrier}
      onChange={setCarrierId}
    />
  );
}

export function CarrierSection(): ReactElement {
  const [defaultCarrier] = useCarriers();
  // The key returns the pager to its first page when another carrier becomes the default.
  return defaultCarrier ? <CarrierCards key={defaultCarrier.id} /> : <FirstCarrierCard />;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, marginHorizontal: spacing.gutter },
  badge: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: colors.paperRaised,
  },
});

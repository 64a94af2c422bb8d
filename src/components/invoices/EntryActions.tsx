import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

const ACTIONS = [
  { route: 'Scan', icon: 'scan-outline', labelKey: 'invoicesHome.scan' },
  { route: 'QuickCheck', icon: 'keypad-outline', labelKey: 'invoicesHome.quickCheck' },
  { route: 'InvoiceForm', icon: 'create-outline', labelKey: 'invoicesHome.typeIn' },
] as const;

/** At a font scale of 1. The tiles wrap when three of them no longer fit a row. */
const MIN_TILE_WIDTH = 84;

export function EntryActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {ACTIONS.map(({ route, icon, labelKey }) => (
        <Touchable
          key={route}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Icon name={icon} size="large" color="accent" />
          <Text variant="caption" font="bold" align="center">
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});

import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { colors, sizes, spacing } from '@/theme';

/** Collapses when the banner fails to load, and tries again once connectivity returns. */
export function AdSlot(): ReactElement | null {
  const { t } = useTranslation();
  const { adapters, subscribeToReconnect } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => subscribeToReconnect(() => setHasFailed(false)), [subscribeToReconnect]);

  if (hasFailed) {
    return null;
  }
  return (
    <View style={styles.slot}>
      <adapters.AdBanner
        placeholder={
          <View style={styles.placeholder}>
            <Badge label={t('ads.badge')} />
            <Text variant="caption" color="textMuted">
              {t('ads.placeholder')}
            </Text>
          </View>
        }
        onLoadError={() => setHasFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.surfaceRaised },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
  },
});

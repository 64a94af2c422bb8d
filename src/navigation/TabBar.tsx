import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { colors, MAX_PINNED_FONT_SCALE, radii, spacing, tones } from '@/theme';

import type { TabParamList } from './types';

const TABS = {
  Invoices: { labelKey: 'tabs.invoices', icon: 'receipt' },
  Deals: { labelKey: 'tabs.deals', icon: 'pricetags' },
  News: { labelKey: 'tabs.news', icon: 'newspaper' },
  Map: { labelKey: 'tabs.map', icon: 'map' },
  More: { labelKey: 'tabs.more', icon: 'ellipsis-horizontal-circle' },
} as const satisfies Record<keyof TabParamList, { labelKey: ParseKeys; icon: string }>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { backupStatus, signOutReason } = useAccount();
  const isBackupStopped = backupStatus === 'paused' || signOutReason === 'sessionExpired';

  function selectTab(route: { key: string; name: string }): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const hasBadge = route.name === 'More' && isBackupStopped;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityHint={hasBadge ? t('account.status.paused') : undefined}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? 'accent' : 'textMuted'}
              />
              {hasBadge && <View style={styles.badge} />}
            </View>
            <Text
              variant="label"
              font={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'accentText' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: spacing.tiny, paddingVertical: spacing.small },
  indicator: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tiny,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    top: spacing.tiny,
    right: spacing.gap,
    width: spacing.small,
    height: spacing.small,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  selectedIndicator: { backgroundColor: tones.accent.background },
});

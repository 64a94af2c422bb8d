import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FavoriteRow } from '@/components/favorites/FavoriteRow';
import { FavoritesEmpty } from '@/components/favorites/FavoritesEmpty';
import { Header, OfflineBanner, PullToRefresh, Screen, SectionTitle } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { getFavoriteKey } from '@/domain/favorite';
import type { FavoriteEntry } from '@/domain/favoriteEntry';
import { useFavoriteList } from '@/hooks/useFavoriteList';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

export function FavoritesScreen({ navigation }: RootScreenProps<'Favorites'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useToday();
  const { rows, loadStatus, isOffline, fetchedAt, refreshSnapshots } = useFavoriteList();

  const openFavorite = useCallback(
    ({ favorite: { kind, refId }, snapshot }: FavoriteEntry) => {
      switch (kind) {
        case 'deal':
          return navigation.navigate('DealDetail', { dealId: refId });
        case 'news':
          return navigation.navigate('Article', { newsId: refId });
        case 'place':
          return snapshot?.kind === 'removed'
            ? showToast({ message: t('content.unavailableHint') })
            : navigation.popTo('Tabs', { screen: 'Map', params: { placeId: refId } });
      }
    },
    [navigation, showToast, t],
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('more.favorites')} onBack={navigation.goBack} />}
    >
      {isOffline && (
        <OfflineBanner fetchedAt={fetchedAt} style={styles.banner} onRetry={refreshSnapshots} />
      )}
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : getFavoriteKey(row.favorite))}
        getItemType={(row) => (typeof row === 'string' ? 'sectionTitle' : 'favorite')}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <View style={styles.sectionTitle}>
              <SectionTitle>{t(`favorites.sections.${row}`)}</SectionTitle>
            </View>
          ) : (
            <FavoriteRow entry={row} today={today} onOpen={openFavorite} />
          )
        }
        ListEmptyComponent={
          <FavoritesEmpty
            loadStatus={loadStatus}
            onBrowseDeals={() => navigation.popTo('Tabs', { screen: 'Deals' })}
          />
        }
        refreshControl={<PullToRefresh onRefresh={refreshSnapshots} />}
        // Otherwise a first row that Undo restores is inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.rows}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.small },
  rows: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  sectionTitle: { paddingTop: spacing.tiny, paddingBottom: spacing.small },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner, Text } from '@/components/ui';
import { MAX_PLACE_COUNT } from '@/domain/searchArea';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import { spacing } from '@/theme';

interface PlaceListHeaderProps {
  search: PlaceSearch;
  hasUserPosition: boolean;
}

export function PlaceListHeader({ search, hasUserPosition }: PlaceListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { area, results } = search;
  const count = search.sortedPlaces.length;
  const isAroundUser = !area || (hasUserPosition && search.isAreaAroundOrigin);

  function formatCount(): string {
    if (!area || results?.isFromCache) {
      return t('map.count', { count });
    }
    return count < MAX_PLACE_COUNT
      ? t('map.countWithin', { count, radiusKm: area.radiusMeters / 1000 })
      : t('map.nearestOnly', { limit: MAX_PLACE_COUNT });
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="subtitle" font="bold">
          {results?.isFromCache
            ? t('map.lastResults')
            : t(isAroundUser ? 'map.nearby' : 'map.thisArea')}
        </Text>
        {count > 0 && (
          <Text aria-live="polite" variant="caption" color="textMuted">
            {formatCount()}
          </Text>
        )}
      </View>
      {results && (isOffline || results.isFromCache) && (
        <OfflineBanner fetchedAt={results.fetchedAt} onRetry={search.retrySearch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingBottom: spacing.tiny },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});

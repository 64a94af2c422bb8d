import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { WIDE_RADIUS_METERS } from '@/domain/searchArea';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import { fontSizes, sizes, spacing } from '@/theme';

import { CATEGORY_APPEARANCES } from './categoryAppearances';
import { SheetNotice } from './SheetNotice';

interface PlaceListEmptyProps {
  search: PlaceSearch;
}

const SKELETON_ROW_COUNT = 5;

export function PlaceListEmpty({ search }: PlaceListEmptyProps): ReactElement {
  const { t } = useTranslation();
  const { area, category, results, dispatch } = search;

  if (search.hasFailed) {
    return (
      <SheetNotice
        icon="cloud-offline-outline"
        tone="prize"
        title={t('map.loadFailed')}
        message={t('content.connectionHint')}
        action={{ label: t('common.retry'), onPress: search.retrySearch }}
      />
    );
  }
  if (!area || !results) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.skeletonRow}>
            <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
            <View style={styles.skeletonLines}>
              <Skeleton width="65%" height={fontSizes.body} />
              <Skeleton width="40%" height={fontSizes.label} />
            </View>
          </View>
        ))}
      </View>
    );
  }
  const { icon, tone } = CATEGORY_APPEARANCES[category ?? 'other'];
  const isWide = area.radiusMeters === WIDE_RADIUS_METERS;
  const widenAction = {
    label: t('map.empty.widen', { radiusKm: WIDE_RADIUS_METERS / 1000 }),
    onPress: () => dispatch({ type: 'widenArea' }),
  };
  return (
    <SheetNotice
      icon={icon}
      tone={tone}
      title={t('map.empty.title', { radiusKm: area.radiusMeters / 1000 })}
      message={t('map.empty.hint')}
      action={isWide ? undefined : widenAction}
    />
  );
}

const styles = StyleSheet.create({
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  skeletonLines: { flex: 1, gap: spacing.small },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ChipGroup } from '@/components/ui';
import { PLACE_CATEGORIES } from '@/domain/place';
import type { PlaceSearch } from '@/hooks/usePlaceSearch';
import { spacing } from '@/theme';

interface MapControlsProps {
  search: PlaceSearch;
  /** Banners, shown under the chips. */
  children: ReactNode;
  /** Reports the height of the status bar, the chips and the banners. */
  onHeightChange(height: number): void;
}

export function MapControls({ search, children, onHeightChange }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dispatch } = search;

  return (
    <View style={styles.overlay}>
      <View
        style={[styles.filters, { paddingTop: insets.top + spacing.gap }]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        <ChipGroup
          label={t('content.categoryFilter')}
          options={[
            { value: null, label: t('common.all') },
            ...PLACE_CATEGORIES.map((value) => ({ value, label: t(`map.categories.${value}`) })),
          ]}
          value={search.category}
          onChange={(category) => dispatch({ type: 'selectCategory', category })}
          isInsideGutter
        />
        {children}
      </View>
      {search.pannedCenter && !search.selectedPlace && (
        <Button
          label={t('map.searchArea')}
          icon="search"
          isCompact
          onPress={() => dispatch({ type: 'searchPannedArea' })}
          style={styles.searchButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  filters: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
    pointerEvents: 'box-none',
  },
  searchButton: { alignSelf: 'center', marginHorizontal: spacing.gutter },
});

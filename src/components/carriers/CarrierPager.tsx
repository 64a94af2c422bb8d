import { type ReactElement, useState } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { Carrier } from '@/domain/carrier';
import { colors, radii, spacing } from '@/theme';

interface CarrierPagerProps {
  carriers: Carrier[];
  initialIndex?: number;
  renderCarrier(carrier: Carrier): ReactElement;
  onChangeCarrier?(carrier: Carrier): void;
}

/** Pages horizontally through `carriers`, one screen width each, above a page indicator. */
export function CarrierPager({
  carriers,
  initialIndex = 0,
  renderCarrier,
  onChangeCarrier,
}: CarrierPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const [initialScrollIndex] = useState(initialIndex);
  const [pageIndex, setPageIndex] = useState(initialIndex);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    const visibleCarrier = carriers[visibleIndex];
    if (visibleCarrier && visibleIndex !== pageIndex) {
      setPageIndex(visibleIndex);
      onChangeCarrier?.(visibleCarrier);
    }
  }

  return (
    <View style={styles.pager}>
      <FlatList
        data={carriers}
        renderItem={({ item }) => <View style={{ width }}>{renderCarrier(item)}</View>}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={initialScrollIndex}
        horizontal
        pagingEnabled
        scrollEnabled={carriers.length > 1}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
      />
      {carriers.length > 1 && (
        <View style={styles.dots} aria-hidden>
          {carriers.map(({ id }, index) => (
            <View key={id} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const DOT_DIAMETER = 6;

const styles = StyleSheet.create({
  pager: { gap: spacing.gap, marginHorizontal: -spacing.gutter },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: DOT_DIAMETER },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: radii.full,
    backgroundColor: colors.textMuted,
  },
  currentDot: { width: 3 * DOT_DIAMETER, backgroundColor: colors.accent },
});

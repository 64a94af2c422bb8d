import { type ReactElement, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { Carrier } from '@/domain/carrier';
import { colors, radii, spacing } from '@/theme';

const SCROLL_EVENT_INTERVAL_MS = 16;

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
  const scrollViewRef = useRef<ScrollView>(null);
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
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        scrollEnabled={carriers.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleScroll}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false })
        }
      >
        {carriers.map((carrier) => (
          <View key={carrier.id} style={{ width }}>
            {renderCarrier(carrier)}
          </View>
        ))}
      </ScrollView>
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

import { type ReactElement, useLayoutEffect, useRef } from 'react';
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
  /** The carrier to show; the first one if no carrier has this id. */
  carrierId: string | undefined;
  renderCarrier(carrier: Carrier): ReactElement;
  onChange(carrierId: string): void;
}

/** Pages horizontally through `carriers`, one screen width each, above a page indicator. */
export function CarrierPager({
  carriers,
  carrierId,
  renderCarrier,
  onChange,
}: CarrierPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const pageIndex = Math.max(
    0,
    carriers.findIndex(({ id }) => id === carrierId),
  );
  const visibleIndexRef = useRef(pageIndex);

  useLayoutEffect(() => {
    // Scrolling to a page that the user has swiped to would interrupt the gesture.
    if (pageIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = pageIndex;
      scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false });
    }
  }, [pageIndex, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    const visibleCarrier = carriers[visibleIndex];
    if (visibleCarrier && visibleIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = visibleIndex;
      onChange(visibleCarrier.id);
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

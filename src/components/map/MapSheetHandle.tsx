import { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

export const SNAP_INDEXES = { collapsed: 0, half: 1, expanded: 2 };
export const HANDLE_HEIGHT = 28;

const MAX_TAP_DISTANCE = 10;

/** A tap does what a drag does, for screen readers and switch access. */
export function MapSheetHandle(): ReactElement {
  const { t } = useTranslation();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const pressStartYRef = useRef<number | null>(null);

  function recordPressStart({ nativeEvent }: GestureResponderEvent): void {
    pressStartYRef.current = nativeEvent.pageY;
  }

  function toggleSheet({ nativeEvent }: GestureResponderEvent): void {
    const startY = pressStartYRef.current;
    pressStartYRef.current = null;
    // The handle moves with the pointer, so a drag can also end in a press.
    if (startY !== null && Math.abs(nativeEvent.pageY - startY) > MAX_TAP_DISTANCE) {
      return;
    }
    const isHalf = Math.round(animatedIndex.get()) === SNAP_INDEXES.half;
    snapToIndex(isHalf ? SNAP_INDEXES.expanded : SNAP_INDEXES.half);
  }

  return (
    <Touchable
      aria-label={t('map.listHandle')}
      onPressIn={recordPressStart}
      onPress={toggleSheet}
      style={styles.handle}
    >
      <View style={styles.indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    // The touch target overlaps the title below it.
    marginBottom: HANDLE_HEIGHT - sizes.touchTarget,
    paddingHorizontal: spacing.section,
    paddingTop: spacing.gap,
  },
  indicator: {
    width: 36,
    height: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
});

import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@/theme';

import { HANDLE_HEIGHT, MapSheetHandle, SNAP_INDEXES } from './MapSheetHandle';

interface MapSheetProps {
  containerHeight: number;
  /** The height of the controls that the expanded sheet leaves visible. */
  topInset: number;
  /** The sheet moves to `restingSnap` when that changes and when a place is selected. */
  restingSnap: 'half' | 'expanded';
  selectedPlaceId: string | undefined;
  /** Anchored above the sheet's top right corner. */
  floatingButton: ReactNode;
  children: ReactNode;
  onCollapsedChange(isCollapsed: boolean): void;
}

const COLLAPSED_HEIGHT = 68;
const HALF_HEIGHT_RATIO = 0.45;

/** Returns the height of the sheet while the map is in use. */
export function getSheetHeight(containerHeight: number, isCollapsed: boolean): number {
  return isCollapsed ? COLLAPSED_HEIGHT : Math.round(containerHeight * HALF_HEIGHT_RATIO);
}

export function MapSheet({
  containerHeight,
  topInset,
  restingSnap,
  selectedPlaceId,
  floatingButton,
  children,
  onCollapsedChange,
}: MapSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const halfHeight = getSheetHeight(containerHeight, false);
  const expandedHeight = Math.max(containerHeight - topInset, halfHeight + sizes.touchTarget);
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, halfHeight, expandedHeight],
    [halfHeight, expandedHeight],
  );
  const sheetTop = useSharedValue(containerHeight);
  const floatingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), containerHeight - halfHeight) }],
  }));

  useEffect(() => {
    if (selectedPlaceId) {
      sheetRef.current?.snapToIndex(SNAP_INDEXES[restingSnap]);
    }
  }, [restingSnap, selectedPlaceId]);

  return (
    <>
      <Animated.View style={[styles.floatingButton, floatingStyle]}>{floatingButton}</Animated.View>
      <BottomSheet
        ref={sheetRef}
        index={SNAP_INDEXES[restingSnap]}
        snapPoints={snapPoints}
        animatedPosition={sheetTop}
        animateOnMount={false}
        enableDynamicSizing={false}
        // The defaults make the sheet one English-labelled element that hides its rows on iOS.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        backgroundComponent={null}
        handleComponent={MapSheetHandle}
        style={styles.sheet}
        onChange={(index) => onCollapsedChange(index === SNAP_INDEXES.collapsed)}
      >
        {/* Without a bounded height, FlashList mounts every row. */}
        <View style={{ height: expandedHeight - HANDLE_HEIGHT }}>{children}</View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    top: -(sizes.touchTarget + spacing.card),
    right: spacing.card,
  },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});

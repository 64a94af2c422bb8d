import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type MapPinProps, MARKER_RADII } from '@/adapters/mapView/MapView';
import { Icon } from '@/components/ui';
import { colors, radii, sizes } from '@/theme';

import { CATEGORY_APPEARANCES } from './categoryAppearances';

export function PlacePin({ category, isSelected = false }: MapPinProps): ReactElement {
  const { icon, pinColor } = CATEGORY_APPEARANCES[category];
  return (
    // Mapbox renders exactly one native view into a bitmap, so this one must not be flattened.
    <View
      collapsable={false}
      style={[styles.pin, isSelected && styles.selected, { backgroundColor: colors[pinColor] }]}
    >
      <Icon name={icon} size={isSelected ? 'medium' : 'small'} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 2 * MARKER_RADII.pin,
    height: 2 * MARKER_RADII.pin,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.onAccent,
  },
  selected: {
    width: 2 * MARKER_RADII.selectedPin,
    height: 2 * MARKER_RADII.selectedPin,
    borderColor: colors.paper,
  },
});

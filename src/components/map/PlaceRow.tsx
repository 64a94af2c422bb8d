import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Touchable } from '@/components/ui';
import type { Place } from '@/domain/place';
import type { UserLocation } from '@/services/map/userLocation';
import { spacing } from '@/theme';

import { PlaceSummary } from './PlaceSummary';

interface PlaceRowProps {
  place: Place;
  userLocation: UserLocation;
  onSelect(place: Place): void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  userLocation,
  onSelect,
}: PlaceRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onSelect(place)} style={styles.target}>
        <PlaceSummary place={place} userLocation={userLocation} />
      </Touchable>
      <FavoriteButton kind="place" content={place} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.small,
  },
  target: { flex: 1, flexDirection: 'row', paddingVertical: spacing.small },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { getPlaceNames, hasHalalClaim, type Place } from '@/domain/place';
import { useLanguage } from '@/hooks/useLanguage';
import type { UserLocation } from '@/services/map/userLocation';
import { spacing } from '@/theme';

import { PlaceDistance } from './PlaceDistance';
import { PlaceTile } from './PlaceTile';

interface PlaceSummaryProps {
  place: Place;
  userLocation: UserLocation;
  isHeading?: boolean;
}

/** Below this window width, divided by the font scale, the distance moves under the name. */
const MIN_INLINE_DISTANCE_WIDTH = 350;

export function PlaceSummary({
  place,
  userLocation,
  isHeading = false,
}: PlaceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { primaryName, secondaryName } = getPlaceNames(place, useLanguage());
  const isDistanceInline = !isHeading && width / fontScale >= MIN_INLINE_DISTANCE_WIDTH;
  const distance = <PlaceDistance place={place} userLocation={userLocation} />;
  const label = hasHalalClaim(place)
    ? t(`map.halal.${place.halalCertification}`)
    : t(`map.categories.${place.category}`);

  return (
    <View style={styles.summary}>
      {!isHeading && <PlaceTile category={place.category} />}
      <View style={styles.texts}>
        <Text
          role={isHeading ? 'heading' : undefined}
          variant={isHeading ? 'subtitle' : 'body'}
          font="bold"
        >
          {primaryName}
        </Text>
        <View style={styles.details}>
          {!isDistanceInline && distance}
          <Text variant="caption" color="textMuted" style={styles.caption}>
            {secondaryName ? `${label} · ${secondaryName}` : label}
          </Text>
        </View>
      </View>
      {isDistanceInline && distance}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.small,
  },
  caption: { flexShrink: 1 },
});

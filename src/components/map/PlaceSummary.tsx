import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { formatDistance, getDistanceMeters } from '@/domain/distance';
import type { Language } from '@/domain/language';
import { getPlaceNames, hasHalalClaim, type Place } from '@/domain/place';
import { useLanguage } from '@/hooks/useLanguage';
import type { UserLocation } from '@/services/map/userLocation';
import { spacing } from '@/theme';

import { PlaceTile } from './PlaceTile';

interface PlaceSummaryProps {
  place: Place;
  userLocation: UserLocation;
  isHeading?: boolean;
}

/** Below this window width, divided by the font scale, the distance moves under the name. */
const MIN_WIDTH_FOR_DISTANCE_COLUMN = 350;

function formatPlaceDistance(
  place: Place,
  { status, position }: UserLocation,
  language: Language,
): string | null {
  if (!position) {
    return null;
  }
  const distance = formatDistance(getDistanceMeters(position, place), language);
  return status === 'approximate' ? `~${distance}` : distance;
}

export function PlaceSummary({
  place,
  userLocation,
  isHeading = false,
}: PlaceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const language = useLanguage();
  const { primaryName, secondaryName } = getPlaceNames(place, language);
  const hasDistanceColumn = !isHeading && width / fontScale >= MIN_WIDTH_FOR_DISTANCE_COLUMN;
  const distance = formatPlaceDistance(place, userLocation, language);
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
        {/* On a narrow screen, `secondaryName` wraps as a whole. */}
        <View style={styles.caption}>
          <Text variant="caption" color="textMuted">
            {distance && !hasDistanceColumn && (
              <Text font="bold" color="text">{`${distance} · `}</Text>
            )}
            {secondaryName ? `${label} ·` : label}
          </Text>
          {secondaryName !== '' && (
            <Text variant="caption" color="textMuted">
              {secondaryName}
            </Text>
          )}
        </View>
      </View>
      {distance && hasDistanceColumn && <Text font="bold">{distance}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
});

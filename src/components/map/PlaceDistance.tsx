import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { formatDistance, getDistanceMeters } from '@/domain/distance';
import type { Place } from '@/domain/place';
import { useLanguage } from '@/hooks/useLanguage';
import type { UserLocation } from '@/services/map/userLocation';

interface PlaceDistanceProps {
  place: Place;
  userLocation: UserLocation;
}

export function PlaceDistance({ place, userLocation }: PlaceDistanceProps): ReactElement | null {
  const language = useLanguage();
  if (!userLocation.position) {
    return null;
  }
  const distance = formatDistance(getDistanceMeters(userLocation.position, place), language);
  return (
    <Text font="bold">{userLocation.status === 'approximate' ? `~${distance}` : distance}</Text>
  );
}

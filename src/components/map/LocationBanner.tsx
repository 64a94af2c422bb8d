import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { UserLocation } from '@/services/map/userLocation';

interface LocationBannerProps {
  status: UserLocation['status'];
  onRequestLocation(): void;
}

export function LocationBanner({
  status,
  onRequestLocation,
}: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'precise') {
    return null;
  }
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => openSettings().catch(console.warn),
  };
  const retryAction = { label: t('common.retry'), onPress: onRequestLocation };
  const actions = {
    notAsked: { label: t('map.location.allow'), onPress: onRequestLocation },
    locating: undefined,
    denied: settingsAction,
    disabled: retryAction,
    timedOut: retryAction,
    approximate: settingsAction,
    outsideTaiwan: undefined,
  };
  return (
    <Banner
      icon="location-outline"
      message={t(`map.location.${status}`)}
      action={actions[status]}
    />
  );
}

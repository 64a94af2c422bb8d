import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Banner, Icon, IconButton, Text } from '@/components/ui';
import { hasHalalClaim, type Place } from '@/domain/place';
import { useBackButton } from '@/hooks/useBackButton';
import type { UserLocation } from '@/services/map/userLocation';
import { spacing } from '@/theme';

import { PlaceActions } from './PlaceActions';
import { PlaceSummary } from './PlaceSummary';

interface PlaceCardProps {
  place: Place;
  userLocation: UserLocation;
  onClose(): void;
}

export function PlaceCard({ place, userLocation, onClose }: PlaceCardProps): ReactElement {
  const { t } = useTranslation();
  const { address, chineseAddress, halalCertification, source } = place;
  const isFullyHalal = halalCertification === 'muslimRestaurant';
  useBackButton(onClose);

  return (
    <BottomSheetScrollView contentContainerStyle={styles.card}>
      <View style={styles.header}>
        <PlaceSummary place={place} userLocation={userLocation} isHeading />
        <FavoriteButton kind="place" content={place} />
        <IconButton icon="close" label={t('common.close')} color="textMuted" onPress={onClose} />
      </View>
      {hasHalalClaim(place) && (
        <Banner
          icon={isFullyHalal ? 'checkmark-circle-outline' : 'information-circle-outline'}
          tone={isFullyHalal ? 'success' : 'prize'}
          message={t(`map.halalDetails.${halalCertification}`)}
        />
      )}
      {(address !== '' || chineseAddress !== '') && (
        <View style={styles.addressRow}>
          <Icon name="location-outline" color="textMuted" />
          <View style={styles.addresses}>
            {address !== '' && address !== chineseAddress && (
              <Text variant="caption" selectable>
                {address}
              </Text>
            )}
            {chineseAddress !== '' && (
              <Text language="zh-Hant" selectable>
                {chineseAddress}
              </Text>
            )}
          </View>
        </View>
      )}
      <PlaceActions place={place} />
      {source !== '' && (
        <Text variant="label" color="textMuted">
          {t('map.card.source', { source })}
        </Text>
      )}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.gap },
  addressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  addresses: { flex: 1, gap: spacing.tiny },
});

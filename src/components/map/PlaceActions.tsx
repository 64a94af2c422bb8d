import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { buildMapsAppUrl, type Place } from '@/domain/place';
import { spacing } from '@/theme';

import { DriverSheet } from './DriverSheet';

interface PlaceActionsProps {
  place: Place;
}

export function PlaceActions({ place }: PlaceActionsProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isDriverSheetVisible, setIsDriverSheetVisible] = useState(false);

  function openMapsApp(): void {
    openURL(buildMapsAppUrl(place, Platform.OS)).catch(() =>
      showToast({ message: t('map.card.openMapsFailed') }),
    );
  }

  return (
    <>
      <View style={styles.actions}>
        <Button
          label={t('map.card.openMaps')}
          icon="navigate"
          isCompact
          onPress={openMapsApp}
          style={styles.action}
        />
        {place.chineseAddress !== '' && (
          <Button
            label={t('map.card.showDriver')}
            icon="car-outline"
            variant="secondary"
            isCompact
            onPress={() => setIsDriverSheetVisible(true)}
            style={styles.action}
          />
        )}
      </View>
      <DriverSheet
        place={place}
        isVisible={isDriverSheetVisible}
        onClose={() => setIsDriverSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  action: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Sheet, Text } from '@/components/ui';
import type { Place } from '@/domain/place';
import { colors, spacing } from '@/theme';

interface DriverSheetProps {
  place: Place;
  isVisible: boolean;
  onClose(): void;
}

const DRIVER_PHRASE = '請載我到這個地方';

/** The Chinese name and address, large enough to read from the driver's seat. */
export function DriverSheet({ place, isVisible, onClose }: DriverSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('map.card.showDriver')} onClose={onClose}>
      <Card style={styles.paper}>
        <Text variant="subtitle" color="onPaperMuted" language="zh-Hant">
          {DRIVER_PHRASE}
        </Text>
        <Text variant="display" font="bold" color="onPaper" language="zh-Hant" selectable>
          {place.chineseAddress}
        </Text>
        <Text variant="title" color="onPaper" language="zh-Hant">
          {place.chineseName || place.name}
        </Text>
      </Card>
      <Text color="textMuted" align="center">
        {t('map.card.driverPhraseMeaning')}
      </Text>
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paper: { padding: spacing.gutter, backgroundColor: colors.paper },
});

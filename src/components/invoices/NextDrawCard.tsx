import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { getDrawCountdown } from '@/domain/drawCountdown';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { colors, radii, spacing } from '@/theme';

export function NextDrawCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateWithWeekday, formatPeriodMonths } = useFormatters();
  const { recordsStore } = useServices();
  const periods = useStore(recordsStore, (state) => state.periods);
  const hasCarrier = useStore(recordsStore, (state) => state.carriers.length > 0);
  const { periodId, drawDate, dayCount, elapsedRatio } = getDrawCountdown(useToday(), periods);

  return (
    <Card>
      <View accessible style={styles.row}>
        <View style={styles.date}>
          <Text variant="caption" color="textMuted">
            {t('invoicesHome.nextDraw', { months: formatPeriodMonths(periodId) })}
          </Text>
          <Text variant="subtitle" font="bold">
            {formatDateWithWeekday(drawDate)}
          </Text>
        </View>
        {dayCount === 0 ? (
          <Text variant="subtitle" font="bold" color="accent">
            {t('invoicesHome.today')}
          </Text>
        ) : (
          <View style={styles.countdown}>
            <Text variant="display" font="bold" color="accent">
              {dayCount}
            </Text>
            <Text variant="caption" font="bold" color="accentText" style={styles.unit}>
              {t('invoicesHome.dayUnit', { count: dayCount })}
            </Text>
          </View>
        )}
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${elapsedRatio * 100}%` }]} />
      </View>
      <Button
        label={t('invoicesHome.checkInvoices')}
        variant={hasCarrier ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('Results')}
      />
    </Card>
  );
}

const TRACK_HEIGHT = 6;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  date: { flex: 1 },
  countdown: { alignItems: 'flex-end' },
  unit: { marginTop: -spacing.small },
  track: { borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  progress: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.accent },
});

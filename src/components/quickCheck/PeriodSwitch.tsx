import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { PeriodOfflineBanner } from '@/components/invoices/PeriodOfflineBanner';
import { SegmentedControl, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import {
  findPeriod,
  formatReceiptMonths,
  formatReceiptPeriod,
  getNextDrawPeriodId,
  shiftPeriodId,
} from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

/** At most two drawn periods have a claim window that has not closed. */
const SELECTABLE_PERIOD_COUNT = 2;

/** Outside these limits, a one-line label would wrap in the middle of the printed months. */
const ONE_LINE_MIN_WINDOW_WIDTH = 375;
const ONE_LINE_MAX_MONTHS_LENGTH = 7;

interface PeriodSwitchProps {
  periodId: string;
  onChange(periodId: string): void;
}

export function PeriodSwitch({ periodId, onChange }: PeriodSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriodMonths } = useFormatters();
  const periods = useStore(useServices().recordsStore, (state) => state.periods);
  const latestDrawnPeriodId = shiftPeriodId(getNextDrawPeriodId(useToday()), -1);
  const { width, fontScale } = useWindowDimensions();
  const fitsOneLine =
    width / fontScale >= ONE_LINE_MIN_WINDOW_WIDTH &&
    formatPeriodMonths(latestDrawnPeriodId).length <= ONE_LINE_MAX_MONTHS_LENGTH;
  const separator = fitsOneLine ? ' · ' : '\n';
  const options = periods
    .map((period) => period.periodId)
    .filter((value, index) => index < SELECTABLE_PERIOD_COUNT || value === periodId)
    .map((value) => ({
      value,
      label: formatPeriodMonths(value) + separator + formatReceiptMonths(value),
    }));

  return (
    <View style={styles.container}>
      {!findPeriod(periods, latestDrawnPeriodId) && <PeriodOfflineBanner />}
      <SegmentedControl
        label={t('quickCheck.period')}
        options={options}
        value={periodId}
        onChange={onChange}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('invoiceList.onReceipt', { period: formatReceiptPeriod(periodId) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
});

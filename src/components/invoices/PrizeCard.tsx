import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { ClaimState } from '@/domain/claim';
import type { PeriodSchedule } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, fontSizes, gradients, iconSizes, radii, spacing } from '@/theme';

import { ClaimDeadline } from './ClaimDeadline';

const PLAIN_FILL = [colors.surface, colors.surface] as const;
const CLAIMABLE = { fill: gradients.prize, color: 'onAccent', icon: 'trophy' } as const;

const APPEARANCES = {
  notOpen: CLAIMABLE,
  open: CLAIMABLE,
  claimed: { fill: PLAIN_FILL, color: 'success', icon: 'checkmark-circle' },
  closed: { fill: PLAIN_FILL, color: 'textMuted', icon: 'hourglass-outline' },
} as const;

/** The average width of a character of an amount, in em. */
const CHARACTER_WIDTH_EM = 0.58;
/** The part of the window width that is not available to the texts. */
const RESERVED_WIDTH = 2 * (spacing.gutter + spacing.card) + iconSizes.illustration + spacing.tiny;

interface PrizeCardProps {
  title: string;
  amountTwd: number;
  claimState: ClaimState;
  schedule: PeriodSchedule;
  /** Shown if only a part of `amountTwd` is still to be claimed. */
  unclaimedTwd?: number;
}

export function PrizeCard({
  title,
  amountTwd,
  claimState,
  schedule,
  unclaimedTwd = 0,
}: PrizeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { width } = useWindowDimensions();
  const { fill, color, icon } = APPEARANCES[claimState];
  const headline = claimState === 'closed' ? t('result.expired') : formatMoney(amountTwd);
  const fittingFontSize = (width - RESERVED_WIDTH) / (headline.length * CHARACTER_WIDTH_EM);

  return (
    <LinearGradient accessible colors={fill} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <View style={styles.texts}>
        <Text font="bold" color={color}>
          {title}
        </Text>
        <Text
          variant="display"
          font="bold"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: Math.min(fontSizes.display, fittingFontSize) }}
        >
          {headline}
        </Text>
        {unclaimedTwd > 0 && unclaimedTwd < amountTwd && (
          <Text variant="caption" font="bold" color={color}>
            {t('claim.amountToClaim', { amount: formatMoney(unclaimedTwd) })}
          </Text>
        )}
        {claimState === 'claimed' ? (
          <Text variant="caption" color={color}>
            {t('result.claimed')}
          </Text>
        ) : (
          <ClaimDeadline schedule={schedule} color={color} />
        )}
      </View>
      <Icon name={icon} size="illustration" color={color} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    padding: spacing.card,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});

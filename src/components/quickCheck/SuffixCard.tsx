import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SuffixAnswer } from '@/components/quickCheck/SuffixAnswer';
import { Button, Card, Text } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { getClaimWindowState } from '@/domain/claim';
import type { WinningPeriod } from '@/domain/period';
import { SUFFIX_LENGTH } from '@/domain/prize';
import type { SuffixMatch } from '@/domain/quickCheck';
import { useToday } from '@/hooks/useToday';
import { colors, radii, sizes, spacing } from '@/theme';

const MATCH_COLORS = { certain: 'prize', possible: 'info', none: 'text' } as const;

interface SuffixCardProps {
  digits: string;
  match: SuffixMatch | null;
  period: WinningPeriod;
  onEnterFullNumber(): void;
}

export function SuffixCard({
  digits,
  match,
  period,
  onEnterFullNumber,
}: SuffixCardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const isExpired = getClaimWindowState(period, useToday()) === 'closed';
  const canWin = match !== null && match.kind !== 'none' && !isExpired;
  const color = canWin ? MATCH_COLORS[match.kind] : 'text';

  useEffect(() => {
    if (canWin) {
      haptics.notifySuccess();
    }
  }, [canWin, haptics]);

  return (
    <Card style={[styles.card, canWin && { borderColor: colors[color] }]}>
      <View style={styles.digits}>
        {Array.from({ length: SUFFIX_LENGTH }, (_, index) => (
          <View key={index} style={[styles.digit, index === digits.length && styles.nextDigit]}>
            <Text variant="display" font="bold" color={color} language="en">
              {digits[index] ?? ' '}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.answer}>
        {match ? (
          <SuffixAnswer
            match={match}
            color={color}
            expiredOn={isExpired ? period.claimEnd : null}
          />
        ) : (
          <Text variant="caption" color="textMuted" align="center">
            {t('quickCheck.prompt')}
          </Text>
        )}
        {canWin && (
          <Button
            label={t('quickCheck.enterFullNumber')}
            variant={match.kind === 'certain' ? 'prize' : 'secondary'}
            isCompact
            onPress={onEnterFullNumber}
          />
        )}
      </View>
    </Card>
  );
}

const DIGIT_WIDTH = 68;
const DIGIT_MAX_HEIGHT = 80;

/** Reserves the height of the usual answer, so that the digits do not move when it appears. */
const ANSWER_MIN_HEIGHT = 108;

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.gap,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  digits: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.gap,
    maxHeight: DIGIT_MAX_HEIGHT,
  },
  digit: {
    width: DIGIT_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  nextDigit: { borderColor: colors.accent },
  answer: { alignItems: 'center', gap: spacing.small, minHeight: ANSWER_MIN_HEIGHT },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { SUFFIX_LENGTH } from '@/domain/prize';
import type { SuffixMatch } from '@/domain/quickCheck';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme';

interface SuffixAnswerProps {
  match: SuffixMatch;
  color: ColorName;
  /** The period's `claimEnd` if it has passed. */
  expiredOn: string | null;
}

function useAnswerText(
  match: SuffixMatch,
  expiredOn: string | null,
): { title: string; detail?: string } {
  const { t } = useTranslation();
  const { formatDateWithYear, formatMoney } = useFormatters();

  if (match.kind === 'none') {
    return { title: t('result.notWon'), detail: t('quickCheck.nextHint') };
  }
  if (expiredOn) {
    const detail = t('result.windowClosed', { date: formatDateWithYear(expiredOn) });
    return { title: t('quickCheck.closed'), detail };
  }
  const amount = formatMoney(match.amountTwd);
  return match.kind === 'certain'
    ? { title: t('quickCheck.certain', { amount }) }
    : { title: t('quickCheck.possible'), detail: t('quickCheck.possibleHint', { amount }) };
}

export function SuffixAnswer({ match, color, expiredOn }: SuffixAnswerProps): ReactElement {
  const { t } = useTranslation();
  const { title, detail } = useAnswerText(match, expiredOn);
  const winningNumbers = match.kind === 'none' || expiredOn ? [] : match.winningNumbers;
  useAnnouncement(title);

  return (
    <View>
      <Text variant="subtitle" font="bold" color={color} align="center">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted" align="center">
          {detail}
        </Text>
      ) : null}
      {winningNumbers.map((number) => (
        <Text key={number} variant="caption" color="textMuted" align="center">
          {t('quickCheck.compareWith')}{' '}
          <Text font="mono">
            {number.slice(0, -SUFFIX_LENGTH)}
            <Text color={color}>{number.slice(-SUFFIX_LENGTH)}</Text>
          </Text>
        </Text>
      ))}
    </View>
  );
}

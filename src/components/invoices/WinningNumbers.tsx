import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionTitle, Text } from '@/components/ui';
import type { WinningPeriod } from '@/domain/period';
import { PRIZE_RULES, SUFFIX_LENGTH } from '@/domain/prize';
import { useFormatters } from '@/hooks/useFormatters';

import { ValueRow } from './ValueRow';

const EXACT_MATCH_PRIZES = ['special', 'grand'] as const;
const SUFFIX_MATCH_PRIZES = ['second', 'third', 'fourth', 'fifth', 'sixth'] as const;

interface WinningNumbersProps {
  period: WinningPeriod;
}

function renderWithMarkedSuffix(number: string): ReactElement {
  return (
    <Text key={number} variant="subtitle" font="mono" color="textMuted">
      {number.slice(0, -SUFFIX_LENGTH)}
      <Text color="accent">{number.slice(-SUFFIX_LENGTH)}</Text>
    </Text>
  );
}

export function WinningNumbers({ period }: WinningNumbersProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear, formatMoney } = useFormatters();

  return (
    <>
      <SectionTitle>{t('results.winningNumbers')}</SectionTitle>
      <Card>
        {EXACT_MATCH_PRIZES.map((prize) => (
          <ValueRow
            key={prize}
            label={t(`prize.${prize}`)}
            caption={formatMoney(PRIZE_RULES[prize].amountTwd)}
          >
            <Text variant="subtitle" font="mono">
              {period[prize]}
            </Text>
          </ValueRow>
        ))}
        <ValueRow label={t('prize.first')} caption={formatMoney(PRIZE_RULES.first.amountTwd)}>
          {period.first.map(renderWithMarkedSuffix)}
        </ValueRow>
        {period.extraSixth.length > 0 && (
          <ValueRow
            label={t('results.extraSixth')}
            caption={formatMoney(PRIZE_RULES.sixth.amountTwd)}
          >
            {period.extraSixth.map(renderWithMarkedSuffix)}
          </ValueRow>
        )}
      </Card>
      <Card>
        <Text variant="caption">{t('results.smallerPrizes')}</Text>
        {SUFFIX_MATCH_PRIZES.map((prize) => (
          <ValueRow
            key={prize}
            label={t('results.lastDigits', { digitCount: PRIZE_RULES[prize].digitCount })}
          >
            <Text font="bold">{formatMoney(PRIZE_RULES[prize].amountTwd)}</Text>
          </ValueRow>
        ))}
      </Card>
      <Text variant="caption" color="textMuted">
        {t('results.claimWindow', {
          startDate: formatDateWithYear(period.claimStart),
          endDate: formatDateWithYear(period.claimEnd),
        })}
      </Text>
    </>
  );
}

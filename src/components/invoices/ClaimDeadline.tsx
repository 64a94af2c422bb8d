import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { getClaimWindowState } from '@/domain/claim';
import type { PeriodSchedule } from '@/domain/period';
import { countDaysBetween } from '@/domain/taiwanTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { ColorName } from '@/theme';

interface ClaimDeadlineProps {
  schedule: PeriodSchedule;
  color: ColorName;
}

export function ClaimDeadline({ schedule, color }: ClaimDeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatDateWithYear } = useFormatters();
  const today = useToday();
  const endDate = formatLongDate(schedule.claimEnd);
  const count = countDaysBetween(today, schedule.claimEnd);
  const messages = {
    notOpen: t('claim.notOpen', { startDate: formatLongDate(schedule.claimStart), endDate }),
    open: count === 0 ? t('claim.lastDay') : t('claim.deadline', { date: endDate, count }),
    closed: t('result.windowClosed', { date: formatDateWithYear(schedule.claimEnd) }),
  };

  return (
    <Text variant="caption" color={color}>
      {messages[getClaimWindowState(schedule, today)]}
    </Text>
  );
}

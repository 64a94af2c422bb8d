import type { i18n as I18n } from 'i18next';

import type { NotificationText } from '@/adapters/notifier/Notifier';
import type { PeriodSummary } from '@/domain/periodSummary';
import type { Reminder } from '@/domain/reminderPlan';
import { getFormatters } from '@/i18n/formatters';

function getResultsPath(periodId: string): string {
  return `results/${periodId}`;
}

export function buildReminderText(i18n: I18n, reminder: Reminder): NotificationText {
  const { formatLongDate, formatMoney, formatPeriodMonths } = getFormatters(i18n);
  const months = formatPeriodMonths(reminder.periodId);
  const path = getResultsPath(reminder.periodId);

  if (reminder.kind === 'draw') {
    return {
      title: i18n.t('reminders.drawTitle'),
      body: i18n.t('reminders.drawBody', { months }),
      path,
    };
  }
  return {
    title: i18n.t('reminders.claimTitle', { amount: formatMoney(reminder.unclaimedTwd) }),
    body: i18n.t('reminders.claimBody', { months, date: formatLongDate(reminder.claimEnd) }),
    path,
  };
}

export function buildResultText(i18n: I18n, summary: PeriodSummary): NotificationText {
  const { formatMoney, formatPeriodMonths } = getFormatters(i18n);
  const months = formatPeriodMonths(summary.periodId);
  const path = getResultsPath(summary.periodId);

  if (summary.wonTwd > 0) {
    return {
      title: i18n.t('reminders.wonTitle', { amount: formatMoney(summary.wonTwd) }),
      body: i18n.t('reminders.wonBody', { months }),
      path,
    };
  }
  const isCloudUnchecked = summary.cloudUncheckedCount > 0;
  return {
    title: i18n.t('reminders.resultTitle', { months }),
    body: i18n.t(isCloudUnchecked ? 'reminders.cloudUncheckedBody' : 'reminders.notWonBody'),
    path,
  };
}

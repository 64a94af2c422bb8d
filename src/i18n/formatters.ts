import type { i18n as I18n } from 'i18next';

import { addDaysToDate, TAIWAN_TIME_ZONE } from '@/domain/taiwanTime';

const LONGEST_MONTH_DAY_COUNT = 31;

/** These languages number their months, and `format.periodMonths` has the word for month. */
const NUMBERED_MONTH_LANGUAGES = ['zh-Hant', 'zh-Hans', 'vi', 'ja', 'ko'];

/**
 * Date parameters are ISO dates or ISO instants. Output is in Taiwan time, the Gregorian calendar
 * and ASCII digits, whatever the device's settings. The examples are English.
 */
export interface Formatters {
  /** 1,200 */
  formatNumber(value: number): string;
  /** 1,200 TWD */
  formatMoney(amountTwd: number): string;
  /** Jan 25 */
  formatShortDate(date: string): string;
  /** January 25 */
  formatLongDate(date: string): string;
  /** Jan 25, 2027 */
  formatDateWithYear(date: string): string;
  /** Monday, January 25 */
  formatDateWithWeekday(date: string): string;
  /** Jan 7, 21:10 */
  formatDateTime(instant: string): string;
  /** Mon, for `isoWeekday` 1 (Monday) to 7 (Sunday) */
  formatWeekday(isoWeekday: number): string;
  /** Sep–Oct */
  formatPeriodMonths(periodId: string): string;
  /** Sep–Oct 2026 */
  formatPeriod(periodId: string): string;
}

/** Defers the construction of the Intl object, which is a slow native call on Android. */
function createDateFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (date: string) => string {
  let dateFormat: Intl.DateTimeFormat | undefined;
  return (date) => {
    dateFormat ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: TAIWAN_TIME_ZONE });
    // An ISO date parses as 00:00 UTC, which is 08:00 on the same date in Taiwan.
    return dateFormat.format(new Date(date));
  };
}

function formatMonthNumber(date: string): string {
  return String(new Date(date).getUTCMonth() + 1);
}

function createFormatters(i18n: I18n): Formatters {
  const t = i18n.getFixedT(i18n.language);
  const locale = `${i18n.language}-u-ca-gregory-nu-latn`;
  const numberFormat = new Intl.NumberFormat(locale);
  const formatMonth = NUMBERED_MONTH_LANGUAGES.includes(i18n.language)
    ? formatMonthNumber
    : createDateFormatter(locale, { month: 'short' });
  const formatWeekdayOfDate = createDateFormatter(locale, { weekday: 'short' });

  function formatPeriodMonths(periodId: string): string {
    const firstDate = `${periodId}-01`;
    return t('format.periodMonths', {
      firstMonth: formatMonth(firstDate),
      secondMonth: formatMonth(addDaysToDate(firstDate, LONGEST_MONTH_DAY_COUNT)),
    });
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatMoney: (amountTwd) => t('format.money', { amount: numberFormat.format(amountTwd) }),
    formatShortDate: createDateFormatter(locale, { month: 'short', day: 'numeric' }),
    formatLongDate: createDateFormatter(locale, { month: 'long', day: 'numeric' }),
    formatDateWithYear: createDateFormatter(locale, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    }),
    formatDateWithWeekday: createDateFormatter(locale, {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
    formatDateTime: createDateFormatter(locale, {
      month: 'short',
      day: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
    // 2024-01-01 was a Monday.
    formatWeekday: (isoWeekday) => formatWeekdayOfDate(`2024-01-0${isoWeekday}`),
    formatPeriodMonths,
    formatPeriod: (periodId) =>
      t('format.period', { months: formatPeriodMonths(periodId), year: periodId.slice(0, 4) }),
  };
}

const formattersByLanguage = new Map<string, Formatters>();

/** Returns the memoized formatters of the current language of `i18n`. */
export function getFormatters(i18n: I18n): Formatters {
  const formatters = formattersByLanguage.get(i18n.language) ?? createFormatters(i18n);
  formattersByLanguage.set(i18n.language, formatters);
  return formatters;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import type { NewsCategory, NewsItem } from '@/domain/newsItem';
import { countDaysBetween, getTaiwanDate } from '@/domain/taiwanTime';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, type Tone } from '@/theme';

export const TONE_BY_NEWS_CATEGORY: Record<NewsCategory, Tone> = {
  labor: 'info',
  events: 'prize',
  general: 'success',
};

interface NewsBylineProps {
  newsItem: NewsItem;
  today: string;
}

export function NewsByline({
  newsItem: { category, publishedAt },
  today,
}: NewsBylineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear, formatShortDate } = useFormatters();

  function formatPublicationDate(): string {
    const date = getTaiwanDate(new Date(publishedAt));
    if (date === today) {
      return t('news.today');
    }
    if (countDaysBetween(date, today) === 1) {
      return t('news.yesterday');
    }
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return isCurrentYear ? formatShortDate(date) : formatDateWithYear(date);
  }

  return (
    <View style={styles.byline}>
      <Badge label={t(`news.categories.${category}`)} tone={TONE_BY_NEWS_CATEGORY[category]} />
      <Text variant="caption" color="textMuted">
        {formatPublicationDate()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    paddingRight: spacing.section,
  },
});

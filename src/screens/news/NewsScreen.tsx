import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { newsSource } from '@/api/contentSources';
import { ContentFeed } from '@/components/content/ContentFeed';
import { NewsRow } from '@/components/news/NewsRow';
import { NEWS_CATEGORIES } from '@/domain/newsItem';
import type { TabScreenProps } from '@/navigation/types';

export function NewsScreen({ navigation }: TabScreenProps<'News'>): ReactElement {
  const { t } = useTranslation();
  const openArticle = useCallback(
    (newsId: string) => navigation.navigate('Article', { newsId }),
    [navigation],
  );

  return (
    <ContentFeed
      source={newsSource}
      categoryOptions={NEWS_CATEGORIES.map((value) => ({
        value,
        label: t(`news.categories.${value}`),
      }))}
      renderRow={({ item, index, today }) => (
        <NewsRow newsItem={item} isFeatured={index === 0} today={today} onOpen={openArticle} />
      )}
    />
  );
}

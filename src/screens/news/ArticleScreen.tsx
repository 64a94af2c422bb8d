import type { ReactElement } from 'react';

import { newsSource } from '@/api/contentSources';
import { ContentDetail } from '@/components/content/ContentDetail';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ArticleBody } from '@/components/news/ArticleBody';
import { selectTranslation } from '@/domain/translatedText';
import { useContentItem } from '@/hooks/useContentItem';
import { useLanguage } from '@/hooks/useLanguage';
import type { RootScreenProps } from '@/navigation/types';

export function ArticleScreen({ navigation, route }: RootScreenProps<'Article'>): ReactElement {
  const language = useLanguage();
  const state = useContentItem(newsSource, route.params.newsId);
  const newsItem = state.item;
  const favoriteButton = newsItem && (
    <FavoriteButton
      kind="news"
      content={newsItem}
      title={selectTranslation(newsItem.title, language).text}
    />
  );

  return (
    <ContentDetail
      topic="news"
      state={state}
      favoriteButton={favoriteButton}
      onBack={navigation.goBack}
    >
      {newsItem && <ArticleBody newsItem={newsItem} />}
    </ContentDetail>
  );
}

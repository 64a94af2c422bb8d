import type { ReactElement } from 'react';

import { newsSource } from '@/api/contentSources';
import { ContentDetail } from '@/components/content/ContentDetail';
import { ArticleBody } from '@/components/news/ArticleBody';
import type { RootScreenProps } from '@/navigation/types';

export function ArticleScreen({ navigation, route }: RootScreenProps<'Article'>): ReactElement {
  return (
    <ContentDetail
      source={newsSource}
      id={route.params.newsId}
      renderItem={(newsItem) => <ArticleBody newsItem={newsItem} />}
      onBack={navigation.goBack}
    />
  );
}

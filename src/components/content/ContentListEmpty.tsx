import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type IconName } from '@/components/ui';
import type { ContentFilter, ContentItem, ContentTopic } from '@/domain/content';
import type { ContentListState } from '@/hooks/useContentList';

import { ContentSkeleton } from './ContentSkeleton';
import { LoadFailure } from './LoadFailure';

const ICON_BY_TOPIC: Record<ContentTopic, IconName> = {
  deals: 'pricetags-outline',
  news: 'newspaper-outline',
};

interface ContentListEmptyProps {
  topic: ContentTopic;
  filter: ContentFilter<ContentItem>;
  list: ContentListState<ContentItem>;
  onClearCategory(): void;
}

export function ContentListEmpty({
  topic,
  filter: { category, search },
  list: { emptyCause, refreshItems },
  onClearCategory,
}: ContentListEmptyProps): ReactElement {
  const { t } = useTranslation();
  const showAllAction = category && { label: t('content.showAll'), onPress: onClearCategory };

  if (emptyCause === 'loading') {
    return <ContentSkeleton topic={topic} />;
  }
  if (emptyCause === 'failed') {
    return <LoadFailure title={t(`${topic}.loadFailed`)} onRetry={refreshItems} />;
  }
  if (search) {
    return (
      <EmptyState
        icon="search"
        title={t('content.noSearchResults', { search })}
        message={t('content.searchHint')}
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon={ICON_BY_TOPIC[topic]}
      title={category ? t(`${topic}.emptyCategory`) : t(`${topic}.empty`)}
      action={showAllAction ?? { label: t('content.refresh'), onPress: refreshItems }}
    />
  );
}

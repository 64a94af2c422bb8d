import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentSource } from '@/api/contentSources';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { EmptyState, Header, OfflineBanner, Screen } from '@/components/ui';
import type { ContentItem } from '@/domain/content';
import { useContentItem } from '@/hooks/useContentItem';

import { DetailSkeleton } from './DetailSkeleton';
import { LoadFailure } from './LoadFailure';

interface ContentDetailProps<Item extends ContentItem> {
  source: ContentSource<Item>;
  id: string;
  renderItem(item: Item): ReactElement;
  onBack(): void;
}

/** The frame of a deal or an article, with its loading, failed, removed and offline states. */
export function ContentDetail<Item extends ContentItem>({
  source,
  id,
  renderItem,
  onBack,
}: ContentDetailProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { topic } = source;
  const { item, missingCause, offlineFetchedAt, refreshItem } = useContentItem(source, id);

  const favoriteButton = item && <FavoriteButton {...source.toFavoriteContent(item)} />;
  const fallbackByCause = {
    loading: <DetailSkeleton hasImage={topic === 'deals'} />,
    failed: <LoadFailure title={t(`${topic}.detailLoadFailed`)} onRetry={refreshItem} />,
    removed: (
      <EmptyState
        icon="file-tray-outline"
        tone="neutral"
        title={t('content.unavailable')}
        message={t('content.unavailableHint')}
        action={{ label: t('common.back'), onPress: onBack }}
      />
    ),
  };

  return (
    <Screen
      header={<Header title={t(`${topic}.detailTitle`)} actions={favoriteButton} onBack={onBack} />}
      onRefresh={refreshItem}
    >
      {offlineFetchedAt && <OfflineBanner fetchedAt={offlineFetchedAt} onRetry={refreshItem} />}
      {item ? renderItem(item) : fallbackByCause[missingCause]}
    </Screen>
  );
}

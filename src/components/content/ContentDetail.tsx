import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, OfflineBanner, Screen } from '@/components/ui';
import type { ContentItem, ContentTopic } from '@/domain/content';
import type { ContentItemState } from '@/hooks/useContentItem';

import { DetailSkeleton } from './DetailSkeleton';
import { LoadFailure } from './LoadFailure';

interface ContentDetailProps {
  topic: ContentTopic;
  state: ContentItemState<ContentItem>;
  favoriteButton: ReactNode;
  /** Rendered when `state` has an item. */
  children: ReactNode;
  onBack(): void;
}

/** The frame of a deal or an article, with its loading, failed, removed and offline states. */
export function ContentDetail({
  topic,
  state: { item, missingCause, offlineFetchedAt, refreshItem },
  favoriteButton,
  children,
  onBack,
}: ContentDetailProps): ReactElement {
  const { t } = useTranslation();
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
      {item ? children : fallbackByCause[missingCause]}
    </Screen>
  );
}

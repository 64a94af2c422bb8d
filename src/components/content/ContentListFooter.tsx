import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import type { ContentItem } from '@/domain/content';
import type { ContentListState } from '@/hooks/useContentList';

interface ContentListFooterProps {
  list: ContentListState<ContentItem>;
}

export function ContentListFooter({
  list: { nextPageStatus, loadNextPage },
}: ContentListFooterProps): ReactElement | null {
  const { t } = useTranslation();

  if (nextPageStatus === 'none') {
    return null;
  }
  if (nextPageStatus === 'failed') {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t('content.loadMoreFailed')}
        action={{ label: t('common.retry'), onPress: loadNextPage }}
      />
    );
  }
  return (
    <Button
      label={t('content.loadMore')}
      variant="secondary"
      isLoading={nextPageStatus === 'loading'}
      onPress={loadNextPage}
    />
  );
}

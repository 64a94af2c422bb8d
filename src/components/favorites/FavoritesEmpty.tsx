import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentSkeleton } from '@/components/content/ContentSkeleton';
import { EmptyState } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { FavoritesState } from '@/stores/favoritesStore';

interface FavoritesEmptyProps {
  loadStatus: FavoritesState['loadStatus'];
  onBrowseDeals(): void;
}

export function FavoritesEmpty({ loadStatus, onBrowseDeals }: FavoritesEmptyProps): ReactElement {
  const { t } = useTranslation();
  const { reloadFavorites } = useServices();

  if (loadStatus === 'pending') {
    return <ContentSkeleton topic="deals" />;
  }
  if (loadStatus === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('favorites.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => reloadFavorites().catch(console.warn) }}
      />
    );
  }
  return (
    <EmptyState
      icon="star-outline"
      tone="prize"
      title={t('favorites.empty')}
      message={t('favorites.emptyHint')}
      action={{ label: t('favorites.browseDeals'), onPress: onBrowseDeals }}
    />
  );
}

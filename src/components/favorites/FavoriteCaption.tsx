import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DealStatusText } from '@/components/deals/DealStatusText';
import { Text } from '@/components/ui';
import type { FavoriteSnapshot } from '@/domain/favoriteEntry';
import { useFormatters } from '@/hooks/useFormatters';

interface FavoriteCaptionProps {
  snapshot: FavoriteSnapshot;
  today: string;
}

export function FavoriteCaption({ snapshot, today }: FavoriteCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatters();

  function renderCaption(): ReactNode {
    switch (snapshot.kind) {
      case 'deal':
        return (
          <>
            {snapshot.content.merchant} · <DealStatusText deal={snapshot.content} today={today} />
          </>
        );
      case 'news': {
        const { category, publishedAt } = snapshot.content;
        return `${t(`news.categories.${category}`)} · ${formatDateWithYear(publishedAt)}`;
      }
      case 'place': {
        const { category, chineseName } = snapshot.content;
        return [t(`map.categories.${category}`), chineseName].filter(Boolean).join(' · ');
      }
      case 'removed':
        return <Text color="error">{t('content.unavailable')}</Text>;
    }
  }

  return (
    <Text variant="caption" color="textMuted">
      {renderCaption()}
    </Text>
  );
}

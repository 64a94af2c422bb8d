import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DealCaption } from '@/components/deals/DealCaption';
import { Text } from '@/components/ui';
import type { FavoriteSnapshot } from '@/domain/favoriteEntry';
import { getPlaceNames } from '@/domain/place';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import type { ColorName } from '@/theme';

interface FavoriteCaptionProps {
  snapshot: FavoriteSnapshot;
  today: string;
}

function renderCaption(parts: string[], color: ColorName = 'textMuted'): ReactElement {
  return (
    <Text variant="caption" color={color}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function FavoriteCaption({ snapshot, today }: FavoriteCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatters();
  const language = useLanguage();

  switch (snapshot.kind) {
    case 'deal':
      return <DealCaption deal={snapshot.content} today={today} />;
    case 'news': {
      const { category, publishedAt } = snapshot.content;
      return renderCaption([t(`news.categories.${category}`), formatDateWithYear(publishedAt)]);
    }
    case 'place': {
      const { secondaryName } = getPlaceNames(snapshot.content, language);
      return renderCaption([t(`map.categories.${snapshot.content.category}`), secondaryName]);
    }
    case 'removed':
      return renderCaption([t('content.unavailable')], 'error');
  }
}

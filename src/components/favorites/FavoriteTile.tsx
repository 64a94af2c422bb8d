import type { ReactElement } from 'react';

import { DealImage } from '@/components/deals/DealImage';
import { PlaceTile } from '@/components/map/PlaceTile';
import { TONE_BY_NEWS_CATEGORY } from '@/components/news/NewsByline';
import { type IconName, IconTile } from '@/components/ui';
import type { FavoriteKind } from '@/domain/favorite';
import type { FavoriteEntry } from '@/domain/favoriteEntry';

const ICON_BY_KIND: Record<FavoriteKind, IconName> = {
  deal: 'pricetags-outline',
  news: 'newspaper-outline',
  place: 'location-outline',
};

interface FavoriteTileProps {
  entry: FavoriteEntry;
}

export function FavoriteTile({ entry: { favorite, snapshot } }: FavoriteTileProps): ReactElement {
  switch (snapshot?.kind) {
    case 'deal':
      return <DealImage deal={snapshot.content} size="tile" />;
    case 'news':
      return <IconTile icon="newspaper" tone={TONE_BY_NEWS_CATEGORY[snapshot.content.category]} />;
    case 'place':
      return <PlaceTile category={snapshot.content.category} />;
    default:
      return <IconTile icon={ICON_BY_KIND[favorite.kind]} />;
  }
}

import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui';
import type { PlaceCategory } from '@/domain/place';

import { CATEGORY_APPEARANCES } from './categoryAppearances';

interface PlaceTileProps {
  category: PlaceCategory;
}

export function PlaceTile({ category }: PlaceTileProps): ReactElement {
  const { icon, tone } = CATEGORY_APPEARANCES[category];
  return <IconTile icon={icon} tone={tone} />;
}

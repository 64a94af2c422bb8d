import type { IconName } from '@/components/ui';
import type { PlaceCategory } from '@/domain/place';
import type { ColorName, Tone } from '@/theme';

export const CATEGORY_APPEARANCES: Record<
  PlaceCategory,
  { icon: IconName; tone: Tone; pinColor: ColorName }
> = {
  restaurant: { icon: 'restaurant', tone: 'accent', pinColor: 'accent' },
  store: { icon: 'storefront', tone: 'info', pinColor: 'info' },
  mosque: { icon: 'moon', tone: 'success', pinColor: 'success' },
  halalFood: { icon: 'restaurant', tone: 'prize', pinColor: 'prize' },
  other: { icon: 'location', tone: 'neutral', pinColor: 'textMuted' },
};

import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import type { Deal, DealCategory } from '@/domain/deal';
import { durationsMs, gradients, radii, sizes } from '@/theme';

export const DEAL_THUMBNAIL_SIZE = 96;

const ICON_BY_CATEGORY: Record<DealCategory, IconName> = {
  convenienceStore: 'storefront',
  restaurant: 'fast-food',
  drink: 'cafe',
  other: 'pricetags',
};

interface DealImageProps {
  deal: Deal;
  size: 'tile' | 'thumbnail' | 'hero';
}

/**
 * Stacks the category's gradient, the thumbnail and, as a hero, the full image. An image that is
 * missing or cannot be loaded leaves the layer below it visible.
 */
export function DealImage({ deal, size }: DealImageProps): ReactElement {
  const layerUrls = size === 'hero' ? [deal.thumbnailUrl, deal.imageUrl] : [deal.thumbnailUrl];

  return (
    <LinearGradient
      aria-hidden
      colors={gradients[deal.category]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.frame, styles[size]]}
    >
      <Icon
        name={ICON_BY_CATEGORY[deal.category]}
        size={size === 'tile' ? 'medium' : 'illustration'}
        color="paper"
      />
      {layerUrls.filter(Boolean).map((url, layerIndex) => (
        <Image
          key={layerIndex}
          source={url}
          recyclingKey={url}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          transition={durationsMs.fade}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.image,
  },
  tile: { width: sizes.iconTile, height: sizes.iconTile },
  thumbnail: { width: DEAL_THUMBNAIL_SIZE, maxWidth: '30%', aspectRatio: 1 },
  hero: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card },
});

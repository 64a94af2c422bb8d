import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { fontSizes, spacing } from '@/theme';

const IMAGE_HEIGHT = 240;
const LINE_WIDTHS = ['100%', '95%', '100%', '60%'] as const;

interface DetailSkeletonProps {
  hasImage: boolean;
}

export function DetailSkeleton({ hasImage }: DetailSkeletonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
      {hasImage && <Skeleton height={IMAGE_HEIGHT} />}
      <Skeleton width="35%" height={fontSizes.title} />
      <Skeleton width="85%" height={fontSizes.display} />
      {LINE_WIDTHS.map((width, lineIndex) => (
        <Skeleton key={lineIndex} width={width} height={fontSizes.body} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.gap },
});

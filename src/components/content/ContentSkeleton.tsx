import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEAL_THUMBNAIL_SIZE } from '@/components/deals/DealImage';
import { Card, Skeleton } from '@/components/ui';
import type { ContentTopic } from '@/domain/content';
import { fontSizes, spacing } from '@/theme';

const ROW_COUNT = 5;

interface ContentSkeletonProps {
  topic: ContentTopic;
}

export function ContentSkeleton({ topic }: ContentSkeletonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Card key={rowIndex} style={topic === 'deals' && styles.dealRow}>
          {topic === 'deals' && (
            <Skeleton width={DEAL_THUMBNAIL_SIZE} height={DEAL_THUMBNAIL_SIZE} />
          )}
          <View style={styles.lines}>
            <Skeleton width="35%" height={fontSizes.title} />
            <Skeleton width="90%" height={fontSizes.body} />
            <Skeleton width="60%" height={fontSizes.caption} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.gap },
  dealRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
  lines: { flexGrow: 1, gap: spacing.gap },
});

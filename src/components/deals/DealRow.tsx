import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentCard } from '@/components/content/ContentCard';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Badge, Text } from '@/components/ui';
import { type Deal, formatWeekdays } from '@/domain/deal';
import { selectTranslation } from '@/domain/translatedText';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { spacing } from '@/theme';

import { DealBadge } from './DealBadge';
import { DealCaption } from './DealCaption';
import { DealImage } from './DealImage';

interface DealRowProps {
  deal: Deal;
  today: string;
  onOpen(dealId: string): void;
}

export const DealRow = memo(function DealRow({ deal, today, onOpen }: DealRowProps): ReactElement {
  const { formatWeekday } = useFormatters();
  const title = selectTranslation(deal.title, useLanguage());

  return (
    <ContentCard
      favoriteButton={<FavoriteButton kind="deal" content={deal} />}
      style={styles.card}
      onPress={() => onOpen(deal.id)}
    >
      <DealImage deal={deal} size="thumbnail" />
      <View style={styles.texts}>
        <View style={styles.badges}>
          <DealBadge deal={deal} />
          {deal.weekdays.length > 0 && (
            <Badge label={formatWeekdays(deal.weekdays, formatWeekday)} />
          )}
        </View>
        <Text font="bold" language={title.language} numberOfLines={3}>
          {title.text}
        </Text>
        <DealCaption deal={deal} today={today} />
      </View>
    </ContentCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
  texts: { flex: 1, gap: spacing.tiny },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.tiny,
    paddingRight: spacing.section,
  },
});

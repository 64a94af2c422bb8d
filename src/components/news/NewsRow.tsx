import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ContentCard } from '@/components/content/ContentCard';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Text } from '@/components/ui';
import { type NewsItem, splitIntoParagraphs } from '@/domain/newsItem';
import { selectTranslation } from '@/domain/translatedText';
import { useLanguage } from '@/hooks/useLanguage';
import { spacing } from '@/theme';

import { NewsByline } from './NewsByline';

interface NewsRowProps {
  newsItem: NewsItem;
  /** The first row of the feed has a larger title. */
  isFeatured: boolean;
  today: string;
  onOpen(newsId: string): void;
}

export const NewsRow = memo(function NewsRow({
  newsItem,
  isFeatured,
  today,
  onOpen,
}: NewsRowProps): ReactElement {
  const language = useLanguage();
  const title = selectTranslation(newsItem.title, language);
  const body = selectTranslation(newsItem.body, language);
  const [firstParagraph] = splitIntoParagraphs(body.text);

  return (
    <ContentCard
      favoriteButton={<FavoriteButton kind="news" content={newsItem} />}
      style={styles.card}
      onPress={() => onOpen(newsItem.id)}
    >
      <NewsByline newsItem={newsItem} today={today} />
      <Text
        variant={isFeatured ? 'subtitle' : 'body'}
        font="bold"
        language={title.language}
        numberOfLines={4}
      >
        {title.text}
      </Text>
      {firstParagraph !== undefined && (
        <Text variant="caption" color="textMuted" language={body.language} numberOfLines={2}>
          {firstParagraph}
        </Text>
      )}
    </ContentCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.small },
});

import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TranslationNotice } from '@/components/content/TranslationNotice';
import { Card, Icon, ListRow, Text } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { type NewsItem, splitIntoParagraphs } from '@/domain/newsItem';
import { selectTranslation } from '@/domain/translatedText';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { colors, spacing } from '@/theme';

import { NewsByline } from './NewsByline';

interface ArticleBodyProps {
  newsItem: NewsItem;
}

export function ArticleBody({ newsItem }: ArticleBodyProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const language = useLanguage();
  const today = useToday();
  const title = selectTranslation(newsItem.title, language);
  const body = selectTranslation(newsItem.body, language);
  const { sourceName, sourceUrl } = newsItem;

  function openSource(): void {
    openBrowserAsync(sourceUrl, {
      toolbarColor: colors.surface,
      controlsColor: colors.accent,
    }).catch(() => showToast({ message: t('news.openSourceFailed') }));
  }

  return (
    <>
      <NewsByline newsItem={newsItem} today={today} />
      <Text role="heading" variant="title" font="bold" language={title.language} selectable>
        {title.text}
      </Text>
      <TranslationNotice translations={[body, title]} />
      <View style={styles.paragraphs}>
        {splitIntoParagraphs(body.text).map((paragraph, paragraphIndex) => (
          <Text key={paragraphIndex} language={body.language} selectable>
            {paragraph}
          </Text>
        ))}
      </View>
      {sourceUrl !== '' && (
        <Card isList>
          <ListRow
            role="link"
            icon="globe-outline"
            tone="accent"
            title={t('news.openSource')}
            subtitle={sourceName}
            trailing={<Icon name="open-outline" size="small" color="textMuted" />}
            onPress={openSource}
          />
        </Card>
      )}
      {sourceUrl === '' && sourceName !== '' && (
        <Text variant="caption" color="textMuted">
          {t('news.source', { sourceName })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.card, paddingBottom: spacing.small },
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';
import { type FavoriteEntry, getFavoriteTitle } from '@/domain/favoriteEntry';
import { useFavoriteRemoval } from '@/hooks/useFavoriteRemoval';
import { useLanguage } from '@/hooks/useLanguage';
import { colors, spacing } from '@/theme';

import { FavoriteCaption } from './FavoriteCaption';
import { FavoriteTile } from './FavoriteTile';
import { SwipeToRemove } from './SwipeToRemove';

interface FavoriteRowProps {
  entry: FavoriteEntry;
  today: string;
  onOpen(entry: FavoriteEntry): void;
}

export const FavoriteRow = memo(function FavoriteRow({
  entry,
  today,
  onOpen,
}: FavoriteRowProps): ReactElement {
  const { t } = useTranslation();
  const removeEntry = useFavoriteRemoval();
  const { favorite, snapshot } = entry;
  const title = getFavoriteTitle(entry, useLanguage());

  return (
    <View style={styles.row}>
      {/* The key resets the swipe offset when FlashList recycles the row. */}
      <SwipeToRemove key={favorite.id} onRemove={() => removeEntry(entry)}>
        {(isSwiping) => (
          <View style={styles.card}>
            <Touchable style={styles.summary} onPress={isSwiping ? undefined : () => onOpen(entry)}>
              <FavoriteTile entry={entry} />
              <View style={styles.texts}>
                <Text
                  font="bold"
                  color={snapshot?.kind === 'removed' ? 'textMuted' : 'text'}
                  language={title.language}
                  numberOfLines={3}
                >
                  {title.text}
                </Text>
                {snapshot && <FavoriteCaption snapshot={snapshot} today={today} />}
              </View>
            </Touchable>
            <IconButton
              icon="star"
              color="prize"
              label={t('favorites.removeItem', { title: title.text })}
              onPress={() => removeEntry(entry)}
            />
          </View>
        )}
      </SwipeToRemove>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.small },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.tiny,
    backgroundColor: colors.surface,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.gap,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1 },
});

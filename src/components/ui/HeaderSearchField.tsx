import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import { colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 100;

export interface HeaderSearch {
  query: string;
  placeholder: string;
  onChangeQuery(query: string): void;
}

interface HeaderSearchFieldProps extends HeaderSearch {
  onClose(): void;
}

export function HeaderSearchField({
  query,
  placeholder,
  onChangeQuery,
  onClose,
}: HeaderSearchFieldProps): ReactElement {
  const { t } = useTranslation();

  function closeSearch(): void {
    onChangeQuery('');
    onClose();
  }

  useBackButton(closeSearch);

  return (
    <>
      <View style={styles.field}>
        <Icon name="search" size="small" color="textMuted" />
        <TextInput
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          defaultValue={query}
          onChangeText={onChangeQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <IconButton icon="close" label={t('common.closeSearch')} onPress={closeSearch} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginLeft: spacing.gap,
    paddingHorizontal: spacing.card,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});

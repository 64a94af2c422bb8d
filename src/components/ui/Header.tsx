import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, MAX_PINNED_FONT_SCALE, sizes, spacing } from '@/theme';

import { type HeaderSearch, HeaderSearchField } from './HeaderSearchField';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Below this window width, a title beside a back or close button uses a smaller variant. */
const NARROW_WINDOW_WIDTH = 360;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. */
  onBack?(): void;
  /** Shows the close button. */
  onClose?(): void;
  /** Shows a search button that expands into a field. */
  search?: HeaderSearch;
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
  color?: ColorName;
}

export function Header({
  title,
  subtitle,
  onBack,
  onClose,
  search,
  actions,
  color = 'text',
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const hasLeadingButton = Boolean(onBack ?? onClose);
  const isCompact = useWindowDimensions().width < NARROW_WINDOW_WIDTH && hasLeadingButton;

  if (search && isSearchOpen) {
    return (
      <View style={styles.header}>
        <HeaderSearchField {...search} onClose={() => setIsSearchOpen(false)} />
      </View>
    );
  }

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon="chevron-back" label={t('common.back')} color={color} onPress={onBack} />
      )}
      {onClose && (
        <IconButton icon="close" label={t('common.close')} color={color} onPress={onClose} />
      )}
      <View style={[styles.titles, !hasLeadingButton && styles.titlesAtEdge]}>
        <Text
          role="heading"
          variant={isCompact ? 'subtitle' : 'title'}
          font="bold"
          color={color}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {search && (
        <IconButton
          icon="search"
          label={t('common.search')}
          onPress={() => setIsSearchOpen(true)}
        />
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    padding: spacing.small,
  },
  titles: { flex: 1, paddingRight: spacing.small },
  titlesAtEdge: { paddingLeft: spacing.gap },
});

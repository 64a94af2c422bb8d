import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The backdrop and the panel of a sheet. It fills its parent. */
export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.overlay, { paddingTop: insets.top }]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => onClose()}
        style={styles.backdrop}
      />
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Text role="heading" variant="subtitle" font="bold">
            {title}
          </Text>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: sizes.touchTarget, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  footer: { gap: spacing.gap, padding: spacing.gutter, paddingTop: spacing.gap },
  content: { gap: spacing.gap, padding: spacing.gutter },
});

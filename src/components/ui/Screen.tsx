import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, colors, spacing } from '@/theme';

import { PullToRefresh } from './PullToRefresh';

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass `false` when `children` scroll by themselves; they then get no padding. */
  isScrollable?: boolean;
  background?: ColorName;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  background = 'background',
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    backgroundColor: colors[background],
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {/* Android draws edge to edge and no longer resizes the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  footer: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});

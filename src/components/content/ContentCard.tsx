import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

interface ContentCardProps {
  /** Overlays the top right corner. A screen reader cannot reach a control nested in another. */
  favoriteButton: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress(): void;
}

export function ContentCard({
  favoriteButton,
  style,
  children,
  onPress,
}: ContentCardProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress}>
        <Card style={style}>{children}</Card>
      </Touchable>
      <View style={styles.corner}>{favoriteButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.gap },
  corner: { position: 'absolute', top: spacing.tiny, right: spacing.tiny },
});

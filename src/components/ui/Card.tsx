import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** For ListRow children, which have their own vertical padding. */
  isList?: boolean;
}

export function Card({ isList = false, style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, isList && styles.list, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: spacing.small },
});

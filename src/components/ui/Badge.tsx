import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/theme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', style }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }, style]}>
      <Text variant="label" font="bold" color={tones[tone].foreground} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.card,
  },
});

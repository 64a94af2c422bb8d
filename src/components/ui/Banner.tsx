import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Tone, tones } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: ReactNode;
  tone?: Tone;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  style,
}: BannerProps): ReactElement {
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }, style]}>
      <Icon
        name={icon}
        size="small"
        color={tone === 'neutral' ? 'prize' : tones[tone].foreground}
      />
      <Text
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption" font="bold" color="accentText" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    borderRadius: radii.image,
  },
  message: { flex: 1, paddingVertical: spacing.gap },
  action: { maxWidth: '35%', justifyContent: 'center' },
});

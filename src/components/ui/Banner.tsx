import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing, type Tone, tones } from '@/theme';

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
  const isLargeText = useIsLargeText();
  // A banner with an action shares its row with it, and is usually pinned above a list.
  const maxFontScale = action && MAX_PINNED_FONT_SCALE;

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
        maxFontSizeMultiplier={maxFontScale}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, isLargeText && styles.wideAction]}
        >
          <Text
            variant="caption"
            font="bold"
            color="accentText"
            align="right"
            maxFontSizeMultiplier={maxFontScale}
          >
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
  wideAction: { maxWidth: '45%' },
});

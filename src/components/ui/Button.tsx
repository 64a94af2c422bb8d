import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, spacing, tones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.accent, foreground: 'onAccent' },
  secondary: { background: colors.surfaceRaised, foreground: 'text' },
  prize: { background: colors.prize, foreground: 'onAccent' },
  destructive: tones.error,
  text: { background: colors.transparent, foreground: 'accentText' },
  paper: { background: colors.paperRaised, foreground: 'onPaper' },
} satisfies Record<string, { background: string; foreground: ColorName }>;

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Smaller text and padding, for a button inside a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size="small" color={foreground} />}
      <Text
        variant={isCompact ? 'caption' : 'body'}
        font="bold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.full,
  },
  compact: { paddingVertical: spacing.tiny },
  label: { flexShrink: 1 },
});

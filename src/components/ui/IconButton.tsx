import type { ReactElement } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  hasBackground?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  hasBackground = false,
  style,
  onPress,
  ...accessibilityProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, hasBackground && styles.background, style]}
      {...accessibilityProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  background: { backgroundColor: colors.surfaceRaised },
});

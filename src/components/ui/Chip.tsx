import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The props of a single-choice control. */
export interface ChoiceProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

interface ChipProps extends Pick<ViewProps, 'onLayout' | 'style'> {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, style, ...touchableProps }: ChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Text variant="caption" font="bold" color={isSelected ? 'onAccent' : 'text'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.tiny },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  selectedPill: { backgroundColor: colors.text },
});

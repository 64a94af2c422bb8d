import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowContent {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
}

interface ListRowProps
  extends ListRowContent, Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text font="bold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size="small" color="textMuted" />)}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1 },
});

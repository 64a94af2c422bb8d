import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size="illustration" color={tones[tone].foreground} />
      </View>
      <Text role="heading" variant="subtitle" font="bold" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const CIRCLE_DIAMETER = 96;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
  },
  circle: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  action: { marginTop: spacing.small, paddingHorizontal: spacing.section },
});

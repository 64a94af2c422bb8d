import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction, type IconName, IconTile, Text } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

interface SheetNoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** A compact `EmptyState`, whose action stays visible in the half-open sheet of a small phone. */
export function SheetNotice({
  icon,
  tone,
  title,
  message,
  action,
}: SheetNoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View aria-live="polite" style={styles.texts}>
          <Text font="bold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.card, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1 },
});

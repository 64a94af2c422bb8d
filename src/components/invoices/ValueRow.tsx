import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/theme';

interface ValueRowProps {
  label: string;
  caption?: string;
  children: ReactNode;
}

/** A table row: `label` at the left, `children` at the right or, if they do not fit, below. */
export function ValueRow({ label, caption, children }: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <Text color="textMuted">{label}</Text>
        {caption ? (
          <Text variant="label" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </View>
      <View style={styles.values}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap },
  labels: { flexShrink: 1 },
  values: { flexGrow: 1, alignItems: 'flex-end' },
});

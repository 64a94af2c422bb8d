import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown at the right of `label`: a character count, or "Optional". */
  note?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused: boolean;
  children: ReactNode;
}

/** The label, box and message around a form control. */
export function Field({
  label,
  note,
  hint,
  error,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text font="bold" style={styles.fill}>
          {label}
        </Text>
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      </View>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      {error ? (
        <View role="alert" accessible style={styles.row}>
          <Icon name="alert-circle" size="small" color="error" />
          <Text variant="caption" color="error" style={styles.fill}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small, paddingTop: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  fill: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.card,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.textMuted },
  invalid: { borderColor: colors.error },
});

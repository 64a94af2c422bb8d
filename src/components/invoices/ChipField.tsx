import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, Text } from '@/components/ui';
import type { ChoiceProps } from '@/components/ui/Chip';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

interface ChipFieldProps<Value> extends ChoiceProps<Value> {
  hint: string | undefined;
  /** Shows `hint` as an error. */
  isInvalid?: boolean;
}

export function ChipField<Value>({
  hint,
  isInvalid = false,
  ...choiceProps
}: ChipFieldProps<Value>): ReactElement {
  useAnnouncement(isInvalid ? hint : undefined);

  return (
    <View style={styles.field}>
      <Text font="bold">{choiceProps.label}</Text>
      <ChipGroup {...choiceProps} isInsideGutter />
      {hint ? (
        <Text
          role={isInvalid ? 'alert' : undefined}
          variant="caption"
          color={isInvalid ? 'error' : 'textMuted'}
        >
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny, paddingTop: spacing.tiny },
});

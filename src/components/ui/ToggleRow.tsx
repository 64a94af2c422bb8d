import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';

interface ToggleRowProps extends ListRowContent {
  isOn: boolean;
  onToggle(isOn: boolean): void;
}

/** The whole row is the switch. */
export function ToggleRow({ isOn, onToggle, ...content }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb}>
            {isOn && <Icon name="checkmark" size="small" color="accent" />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.touchTarget + spacing.tiny,
    padding: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: iconSizes.medium,
    height: iconSizes.medium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});

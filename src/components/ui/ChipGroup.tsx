import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

import { Chip, type ChoiceProps } from './Chip';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Pass `true` inside a container that already has the screen gutter. */
  isInsideGutter?: boolean;
}

/** A row of single-choice chips that scrolls from edge to edge of the screen. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isInsideGutter = false,
}: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflowWidth = layout.x + layout.width + spacing.gutter - windowWidth;
    if (overflowWidth > 0) {
      scrollViewRef.current?.scrollTo({ x: overflowWidth + spacing.section, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, isInsideGutter && styles.fullWidth]}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onLayout={option.value === value ? scrollToChip : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  fullWidth: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.small, paddingHorizontal: spacing.gutter },
});

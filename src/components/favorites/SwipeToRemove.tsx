import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '@/components/ui';
import { radii, spacing, tones } from '@/theme';

const REMOVAL_THRESHOLD = 96;

interface SwipeToRemoveProps {
  /** The row slides back when this resolves to `false`. */
  onRemove(): Promise<boolean>;
  /** `isSwiping` lets the row ignore a press that ends a drag. */
  children(isSwiping: boolean): ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function handleSwipe(): Promise<void> {
    if (!(await onRemove())) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_THRESHOLD}
      // Leaves a drag to the right to iOS's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-outline" color="error" />
          <Text font="bold" color="error">
            {t('favorites.remove')}
          </Text>
        </View>
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleSwipe}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    backgroundColor: tones.error.background,
  },
});

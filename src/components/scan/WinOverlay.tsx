import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WinSheet } from '@/components/scan/WinSheet';
import type { Win } from '@/domain/invoiceResult';

interface WinOverlayProps {
  wins: Win[];
  children: ReactNode;
}

/**
 * Covers `children` with each of `wins` in turn, until the user dismisses it. It is not a `Modal`:
 * a camera frame can add or withdraw a win at any time, and iOS ignores a presentation or a
 * dismissal during the animation of another.
 */
export function WinOverlay({ wins, children }: WinOverlayProps): ReactElement {
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const win = wins.find(({ invoice }) => !dismissedIds.includes(invoice.id));

  return (
    <>
      <View aria-hidden={win !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {win && (
        <WinSheet win={win} onDismiss={() => setDismissedIds([...dismissedIds, win.invoice.id])} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

/** The width of an invoice number and a chevron at a font scale of 1. */
const MIN_CONTENT_WIDTH = 128;

interface InvoiceRowLayoutProps {
  /** Moves below `children` if the invoice number would otherwise wrap. */
  trailing: ReactNode;
  children: ReactNode;
}

export function InvoiceRowLayout({ trailing, children }: InvoiceRowLayoutProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  content: { flexGrow: 1, flexShrink: 1 },
});

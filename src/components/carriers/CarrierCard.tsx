import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import { Barcode } from './Barcode';

const BARCODE_HEIGHT = 76;

export const CARRIER_CARD_MIN_HEIGHT = 168;

interface CarrierCardProps {
  label: string;
  code: string;
  /** Shown at the right of `label`. */
  accessory?: ReactNode;
}

export function CarrierCard({ label, code, accessory }: CarrierCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text font="bold" color="onPaper" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      <Barcode code={code} height={BARCODE_HEIGHT} />
      <Text variant="subtitle" font="mono" color="onPaper" language="en" style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.tiny,
    minHeight: CARRIER_CARD_MIN_HEIGHT,
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
  },
  label: { flex: 1 },
  code: { alignSelf: 'center', letterSpacing: spacing.tiny },
});

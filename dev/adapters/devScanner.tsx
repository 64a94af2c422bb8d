import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scanner, ScannerPreviewProps } from '@/adapters/scanner/Scanner';
import { ChipGroup, Icon, Text } from '@/components/ui';
import { colors, sizes, spacing } from '@/theme';

import { createDevPermission } from './devPermission';
import { SAMPLE_CODES } from '../scanner/sampleCodes';
import { SampleImage } from '../scanner/SampleImage';

const FRAME_INTERVAL_MS = 250;
const ERROR_OPTION = { label: 'Camera error', value: 'error' };
const OPTIONS = [
  ...SAMPLE_CODES.map(({ label, payload }) => ({ label, value: payload })),
  ERROR_OPTION,
];

/** Reports the selected sample repeatedly, as a camera does while a code stays in view. */
function SamplePreview({ isTorchOn, onScan, onError }: ScannerPreviewProps): ReactElement {
  const [payload, setPayload] = useState<string | null>(null);
  const sample = SAMPLE_CODES.find((candidate) => candidate.payload === payload);
  const reportFrame = useEffectEvent(onScan);

  useEffect(() => {
    if (payload === null) {
      return;
    }
    reportFrame(payload);
    const interval = setInterval(() => reportFrame(payload), FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [payload]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.preview, isTorchOn && styles.torchOn]}>
      <View style={styles.scene}>
        {sample ? (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <SampleImage sample={sample} />
          </View>
        ) : (
          <>
            <Icon name="qr-code-outline" size="illustration" color="textMuted" />
            <Text variant="caption" color="textMuted" align="center" language="en">
              Choose a sample to scan
            </Text>
          </>
        )}
      </View>
      <ChipGroup
        label="Samples"
        options={OPTIONS}
        value={payload}
        onChange={(value) => (value === ERROR_OPTION.value ? onError() : setPayload(value))}
      />
    </View>
  );
}

export const devScanner: Scanner = {
  ...createDevPermission('cameraPermission'),
  Preview: SamplePreview,
};

const styles = StyleSheet.create({
  preview: { paddingTop: sizes.header, paddingBottom: spacing.small },
  torchOn: { backgroundColor: colors.surface },
  scene: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    marginHorizontal: spacing.section,
    marginVertical: spacing.card,
  },
});

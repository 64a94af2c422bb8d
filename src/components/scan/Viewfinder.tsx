import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, MAX_PINNED_FONT_SCALE, radii, spacing } from '@/theme';

export interface ViewfinderProps {
  hint: string;
  /** Highlights `hint`, because the code in view is not the expected one. */
  isWrongCode: boolean;
  onScan(payload: string): void;
  onError(): void;
}

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

export function Viewfinder({ hint, isWrongCode, onScan, onError }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { Preview } = useAdapters().scanner;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  useAnnouncement(isWrongCode ? hint : undefined);

  return (
    <View style={styles.viewfinder}>
      {isFocused && <Preview isTorchOn={isTorchOn} onScan={onScan} onError={onError} />}
      <View style={styles.controls}>
        <View style={[styles.hint, isWrongCode && styles.highlighted]}>
          <Text
            variant="caption"
            font="bold"
            color={isWrongCode ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {hint}
          </Text>
        </View>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t('camera.torch')}
          color={isTorchOn ? 'onAccent' : 'text'}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.torch, isTorchOn && styles.highlighted]}
        />
      </View>
      <View style={styles.frame}>
        {CORNER_NAMES.map((name) => (
          <View key={name} style={[styles.corner, styles[name]]} />
        ))}
      </View>
    </View>
  );
}

const MIN_HEIGHT = 232;
const FRAME_BOTTOM_MARGIN = 64;

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.onAccent,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    padding: spacing.gap,
  },
  hint: {
    flexShrink: 1,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  torch: { backgroundColor: colors.scrim },
  highlighted: { backgroundColor: colors.text },
  frame: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginBottom: FRAME_BOTTOM_MARGIN,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: spacing.section,
    height: spacing.section,
    borderTopWidth: spacing.tiny,
    borderLeftWidth: spacing.tiny,
    borderTopLeftRadius: radii.card,
    borderColor: colors.accent,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
});

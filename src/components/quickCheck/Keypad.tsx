import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { colors, MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '@/theme';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_TO_WINDOW_HEIGHT_RATIO = 0.075;

interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  onClear(): void;
}

interface KeyProps {
  label: string;
  onPress(): void;
  children: ReactNode;
}

function Key({ label, onPress, children }: KeyProps): ReactElement {
  const { height } = useWindowDimensions();
  const minHeight = Math.max(sizes.touchTarget, height * KEY_TO_WINDOW_HEIGHT_RATIO);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.key, { minHeight }]}>
      {children}
    </Touchable>
  );
}

export function Keypad({ onDigit, onDelete, onClear }: KeypadProps): ReactElement {
  const { t } = useTranslation();

  function renderDigit(digit: string): ReactElement {
    return (
      <Key key={digit} label={digit} onPress={() => onDigit(digit)}>
        <Text variant="title" font="bold" language="en">
          {digit}
        </Text>
      </Key>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Key label={t('quickCheck.clear')} onPress={onClear}>
          <Text
            variant="caption"
            font="bold"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {t('quickCheck.clear')}
          </Text>
        </Key>
        {renderDigit('0')}
        <Key label={t('quickCheck.deleteDigit')} onPress={onDelete}>
          <Icon name="backspace-outline" />
        </Key>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.small },
  row: { flexDirection: 'row', gap: spacing.small },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});

import type { ReactElement, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { getFontStyle } from '@/i18n/fonts';
import { colors, fontSizes, sizes } from '@/theme';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
  /** Monospace, with a Latin keyboard and no autocorrection. */
  isCode?: boolean;
}

const CODE_KEYBOARD_PROPS: NativeTextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
  spellCheck: false,
  // Android has no `ascii-capable`, and with `characters` it makes `visible-password` a URI field.
  ...(Platform.OS === 'android' && { keyboardType: 'visible-password', autoCapitalize: 'none' }),
};

export function TextInput({ isCode = false, ...inputProps }: TextInputProps): ReactElement {
  // iOS misaligns the text of an input that has a `lineHeight`.
  const { lineHeight: _lineHeight, ...fontStyle } = getFontStyle(
    useLanguage(),
    isCode ? 'mono' : 'regular',
    fontSizes.body,
  );

  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      style={[styles.input, fontStyle, isCode && styles.code]}
      {...(isCode && CODE_KEYBOARD_PROPS)}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { letterSpacing: 1.5 },
});

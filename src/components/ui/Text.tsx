import { createContext, type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Language } from '@/domain/language';
import { useLanguage } from '@/hooks/useLanguage';
import { type FontName, getFontStyle } from '@/i18n/fonts';
import { type ColorName, colors, fontSizes, type TextVariant } from '@/theme';

interface TextAppearance {
  variant: TextVariant;
  font: FontName;
  color: ColorName;
}

interface TextProps extends NativeTextProps, Partial<TextAppearance> {
  align?: 'center' | 'right';
  /** The language of the content, when it differs from that of the interface. */
  language?: Language;
}

/** A nested Text inherits the appearance of its parent. */
const AppearanceContext = createContext<TextAppearance>({
  variant: 'body',
  font: 'regular',
  color: 'text',
});

/** Large variants scale less, so that a word still fits a line at a 200% font scale. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  subtitle: 1.6,
};

export function Text({
  variant,
  font,
  color,
  align,
  language,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const interfaceLanguage = useLanguage();
  const inherited = use(AppearanceContext);
  const appearance = {
    variant: variant ?? inherited.variant,
    font: font ?? inherited.font,
    color: color ?? inherited.color,
  };
  const fontSize = fontSizes[appearance.variant];

  return (
    <AppearanceContext value={appearance}>
      <NativeText
        accessibilityLanguage={language ?? interfaceLanguage}
        lineBreakStrategyIOS="hangul-word"
        maxFontSizeMultiplier={MAX_FONT_SCALES[appearance.variant]}
        style={[
          getFontStyle(language ?? interfaceLanguage, appearance.font, fontSize),
          { color: colors[appearance.color], textAlign: align },
          style,
        ]}
        {...nativeProps}
      />
    </AppearanceContext>
  );
}

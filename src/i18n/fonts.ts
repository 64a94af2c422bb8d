import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansKhmer_400Regular } from '@expo-google-fonts/noto-sans-khmer/400Regular';
import { NotoSansKhmer_700Bold } from '@expo-google-fonts/noto-sans-khmer/700Bold';
import { NotoSansMono_700Bold } from '@expo-google-fonts/noto-sans-mono/700Bold';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';
import type { TextStyle } from 'react-native';

import type { Language } from '@/domain/language';

export const FONT_SOURCES = {
  NotoSans_400Regular,
  NotoSans_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_700Bold,
  NotoSansKhmer_400Regular,
  NotoSansKhmer_700Bold,
  NotoSansMono_700Bold,
  NotoSansThai_400Regular,
  NotoSansThai_700Bold,
};

/** `mono` is the bold monospace font of codes and invoice numbers. */
export type FontName = 'regular' | 'bold' | 'mono';

interface ScriptTypography {
  /** `null` selects the system font. */
  typeface: 'NotoSans' | 'NotoSansDevanagari' | 'NotoSansKhmer' | 'NotoSansThai' | null;
  lineHeightRatio: number;
}

const LATIN: ScriptTypography = { typeface: 'NotoSans', lineHeightRatio: 1.38 };
const CJK: ScriptTypography = { typeface: null, lineHeightRatio: 1.45 };

const TYPOGRAPHY_BY_LANGUAGE: Record<Language, ScriptTypography> = {
  'zh-Hant': CJK,
  'zh-Hans': CJK,
  en: LATIN,
  vi: { typeface: 'NotoSans', lineHeightRatio: 1.48 },
  th: { typeface: 'NotoSansThai', lineHeightRatio: 1.6 },
  id: LATIN,
  fil: LATIN,
  km: { typeface: 'NotoSansKhmer', lineHeightRatio: 1.7 },
  hi: { typeface: 'NotoSansDevanagari', lineHeightRatio: 1.58 },
  ja: CJK,
  ko: CJK,
  ms: LATIN,
};

/**
 * Each bundled weight is a font family of its own and gets no `fontWeight`: with one, Android
 * looks for a bold variant of that family and falls back to the system font.
 */
function getFontFace(language: Language, font: FontName): TextStyle {
  const { typeface } = TYPOGRAPHY_BY_LANGUAGE[language];
  if (font === 'mono') {
    return { fontFamily: 'NotoSansMono_700Bold' };
  }
  if (typeface === null) {
    return { fontFamily: 'System', fontWeight: font === 'bold' ? '700' : '400' };
  }
  return { fontFamily: font === 'bold' ? `${typeface}_700Bold` : `${typeface}_400Regular` };
}

export function getFontStyle(language: Language, font: FontName, fontSize: number): TextStyle {
  const lineHeight = Math.round(fontSize * TYPOGRAPHY_BY_LANGUAGE[language].lineHeightRatio);
  return { ...getFontFace(language, font), fontSize, lineHeight };
}

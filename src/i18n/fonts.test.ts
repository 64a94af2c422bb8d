import { LANGUAGES } from '@/domain/language';

import { FONT_SOURCES, getFontStyle } from './fonts';

test.each([
  ['vi', 'regular', 'NotoSans_400Regular'],
  ['en', 'bold', 'NotoSans_700Bold'],
  ['th', 'bold', 'NotoSansThai_700Bold'],
  ['km', 'regular', 'NotoSansKhmer_400Regular'],
  ['hi', 'bold', 'NotoSansDevanagari_700Bold'],
  ['ja', 'mono', 'NotoSansMono_700Bold'],
] as const)('%s %s selects %s by family alone', (language, font, expectedFamily) => {
  const { fontFamily, fontWeight } = getFontStyle(language, font, 16);

  expect({ fontFamily, fontWeight }).toEqual({ fontFamily: expectedFamily, fontWeight: undefined });
});

test.each(['zh-Hant', 'zh-Hans', 'ja', 'ko'] as const)('%s uses the system font', (language) => {
  expect(getFontStyle(language, 'bold', 16)).toMatchObject({
    fontFamily: 'System',
    fontWeight: '700',
  });
});

test.each(LANGUAGES)('%s names only fonts that are loaded', (language) => {
  const families = (['regular', 'bold', 'mono'] as const).map(
    (font) => getFontStyle(language, font, 16).fontFamily,
  );

  expect(['System', ...Object.keys(FONT_SOURCES)]).toEqual(expect.arrayContaining(families));
});

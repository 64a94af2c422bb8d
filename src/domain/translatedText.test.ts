import { selectTranslation } from './translatedText';

describe('selectTranslation', () => {
  it.each([
    ['the chosen language', { en: 'Tea', th: 'ชา' }, { text: 'ชา', language: 'th' }],
    [
      'English before the original',
      { 'zh-Hant': '茶', en: 'Tea' },
      { text: 'Tea', language: 'en' },
    ],
    ['the original last', { 'zh-Hant': '茶' }, { text: '茶', language: 'zh-Hant' }],
    ['text in an unknown language', { fr: 'Thé' }, { text: 'Thé', language: undefined }],
    ['empty text from an empty map', {}, { text: '', language: undefined }],
  ])('selects %s', (_description, translations, expectedTranslation) => {
    expect(selectTranslation(translations, 'th')).toEqual(expectedTranslation);
  });
});

import { buildNewsItem } from '@test/factories/content';

import { newsItemSchema, splitIntoParagraphs } from './newsItem';

describe('newsItemSchema', () => {
  it('maps an unknown category to general', () => {
    expect(newsItemSchema.parse(buildNewsItem({ category: 'health' })).category).toBe('general');
  });

  it.each([
    ['https://example.org/news?id=1', 'https://example.org/news?id=1'],
    ['http://example.org', 'http://example.org'],
    ['HTTPS://example.org/Page', 'https://example.org/Page'],
    ['javascript:alert(1)', ''],
    ['intent://example.org#https://example.org', ''],
    ['tel:110', ''],
    ['//example.org', ''],
    ['https://', ''],
  ])('parses sourceUrl %p as %p', (sourceUrl, expectedUrl) => {
    expect(newsItemSchema.parse(buildNewsItem({ sourceUrl })).sourceUrl).toBe(expectedUrl);
  });
});

describe('splitIntoParagraphs', () => {
  it('splits at blank lines and keeps single line breaks', () => {
    expect(splitIntoParagraphs('One\nTwo\r\n\r\nThree\n \n\n')).toEqual(['One\nTwo', 'Three']);
  });
});

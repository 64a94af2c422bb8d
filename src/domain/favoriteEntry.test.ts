import { buildDeal, buildFavoriteEntry } from '@test/factories/content';
import { buildPlace } from '@test/factories/place';

import { getFavoriteTitle, listFavoriteRows } from './favoriteEntry';

it.each([
  ['id', 'Taipei Grand Mosque'],
  ['zh-Hant', '台北清真寺'],
] as const)('titles a saved place in %s as %p', (language, expectedTitle) => {
  const entry = buildFavoriteEntry('place', buildPlace());

  expect(getFavoriteTitle(entry, language).text).toBe(expectedTitle);
});

it('lists the most recently saved entry of a section first', () => {
  const olderEntry = buildFavoriteEntry('deal', buildDeal(), {
    savedAt: '2026-10-01T00:00:00.000Z',
  });
  const newerEntry = buildFavoriteEntry('deal', buildDeal(), {
    savedAt: '2026-10-02T00:00:00.000Z',
  });

  expect(listFavoriteRows([olderEntry, newerEntry])).toEqual(['deal', newerEntry, olderEntry]);
});

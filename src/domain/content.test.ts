import { buildDeal } from '@test/factories/content';

import { matchesSearch, mergeMatches } from './content';
import { dealSchema } from './deal';

describe('matchesSearch', () => {
  const fields = ['Trà sữa đường đen', 'Pearl Lane', '珍珠巷'];

  it.each(['PEARL', 'tra sua duong', 'lane  trà', 'ｐｅａｒｌ', '珍珠'])('matches %p', (search) => {
    expect(matchesSearch(fields, search)).toBe(true);
  });

  it.each(['pearl coffee', '.*'])('does not match %p', (search) => {
    expect(matchesSearch(fields, search)).toBe(false);
  });
});

describe('mergeMatches', () => {
  function buildDealOfDay(day: number, category = 'drink') {
    return dealSchema.parse(
      buildDeal({ id: `day${day}`, category, publishedAt: `2027-01-0${day}T00:00:00Z` }),
    );
  }

  it.each([
    ['adds a new match', [], ['day5']],
    ['does not repeat a match', [5], ['day5']],
    ['drops a match that was deleted from the covered range', [4], ['day5']],
    ['keeps a match that precedes the covered range', [2], ['day5', 'day2']],
  ])('%s', (_description, olderDays, expectedIds) => {
    const newerItems = [buildDealOfDay(5), buildDealOfDay(3, 'restaurant')];
    const olderMatches = olderDays.map((day) => buildDealOfDay(day));

    const matches = mergeMatches(newerItems, olderMatches, ({ category }) => category === 'drink');

    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  });
});

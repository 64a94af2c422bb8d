import { buildDeal } from '@test/factories/content';

import { dealSchema, formatWeekdays, getDealStatus } from './deal';

describe('getDealStatus', () => {
  const deal = dealSchema.parse(buildDeal({ validFrom: '2026-12-28', validTo: '2027-01-01' }));

  it.each([
    ['2026-12-27', 'upcoming'],
    ['2026-12-28', 'active'],
    ['2026-12-31', 'endsTomorrow'],
    ['2027-01-01', 'endsToday'],
    ['2027-01-02', 'expired'],
  ])('on %s is %s', (today, expectedStatus) => {
    expect(getDealStatus(deal, today)).toBe(expectedStatus);
  });
});

describe('dealSchema', () => {
  it('maps an unknown category and kind to other', () => {
    const deal = dealSchema.parse(buildDeal({ category: 'pharmacy', kind: 'cashback' }));

    expect(deal).toMatchObject({ category: 'other', kind: 'other' });
  });

  it('drops an offer of an unknown type', () => {
    const offer = { type: 'bundle', buyQuantity: 3, freeQuantity: null, percentOff: null };

    expect(dealSchema.parse(buildDeal({ offer })).offer).toBeNull();
  });

  it('parses its own output', () => {
    const offer = { type: 'percentOff', buyQuantity: null, freeQuantity: null, percentOff: 21 };
    const deal = dealSchema.parse(buildDeal({ offer }));

    expect(dealSchema.parse(deal)).toEqual({
      ...deal,
      offer: { type: 'percentOff', percentOff: 21 },
    });
  });
});

describe('formatWeekdays', () => {
  it.each([
    [[2], '2'],
    [[6, 7], '6, 7'],
    [[1, 3, 5], '1, 3, 5'],
    [[1, 2, 3, 4, 5], '1–5'],
    [[1, 2, 3, 4, 7], '1–4, 7'],
    [[1, 2, 3, 5, 6, 7], '1–3, 5–7'],
  ])('formats %j as %p', (weekdays, expectedText) => {
    expect(formatWeekdays(weekdays, String)).toBe(expectedText);
  });
});

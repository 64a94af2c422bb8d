import { format } from 'date-fns/format';
import { km } from 'date-fns/locale/km';
import { parseISO } from 'date-fns/parseISO';

import { getTaiwanDate } from '@/domain/taiwanTime';

const PATTERN_BY_PART_TYPE: Record<string, string> = { month: 'MMMM', weekday: 'EEEE' };

/** Android and iOS have Khmer month and weekday names. Chromium lacks them and prints English. */
export function installKhmerDateNames(): void {
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(DateTimeFormat, [locale, options]) {
      if (!String(locale).startsWith('km')) {
        return new DateTimeFormat(locale, options);
      }
      // British English orders the parts of a date as Khmer does.
      const layout = new DateTimeFormat('en-GB', options);
      return { format: (date: Date) => formatInKhmer(date, layout) };
    },
  });
}

function formatInKhmer(date: Date, layout: Intl.DateTimeFormat): string {
  const calendarDate = parseISO(getTaiwanDate(date));
  return layout
    .formatToParts(date)
    .map(({ type, value }) => {
      const pattern = PATTERN_BY_PART_TYPE[type];
      return pattern ? format(calendarDate, pattern, { locale: km }) : value;
    })
    .join('');
}

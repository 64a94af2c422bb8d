import { randomUUID } from 'node:crypto';

import type { Place } from '@/domain/place';

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: randomUUID(),
    name: 'Taipei Grand Mosque',
    chineseName: '台北清真寺',
    category: 'mosque',
    lat: 25.027937,
    lng: 121.534212,
    address: 'No. 62, Sec. 2, Xinsheng S. Rd.',
    chineseAddress: '臺北市大安區新生南路2段62號',
    halalCertification: 'none',
    source: 'Taipei City',
    ...overrides,
  };
}

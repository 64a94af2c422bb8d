import { randomUUID } from 'node:crypto';

import type { Carrier } from '@/domain/carrier';

export function buildCarrier(overrides: Partial<Carrier> = {}): Carrier {
  return {
    id: randomUUID(),
    label: 'My phone',
    code: '/AB12.+-',
    isDefault: true,
    createdAt: '2026-10-01T00:00:00.000Z',
    updatedAt: '2026-10-01T00:00:00.000Z',
    ...overrides,
  };
}

import { randomUUID } from 'node:crypto';

import type { Invoice } from '@/domain/invoice';

/** Builds a paper invoice of period 2026-09 that wins nothing in `buildPeriod()`. */
export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    id: randomUUID(),
    carrierId: null,
    number: 'XY12345678',
    periodId: '2026-09',
    date: null,
    store: null,
    totalTwd: null,
    isPrizeEligible: !overrides.ineligibleReason,
    ineligibleReason: null,
    isCloudInvoice: false,
    claimedAt: null,
    updatedAt: '2026-10-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Builds `invoiceCount` invoices with consecutive numbers from ZZ00000000. */
export function buildInvoices(invoiceCount: number, overrides: Partial<Invoice> = {}): Invoice[] {
  return Array.from({ length: invoiceCount }, (_, index) =>
    buildInvoice({ number: `ZZ${String(index).padStart(8, '0')}`, ...overrides }),
  );
}

import { replaceCarriers } from '@/db/carrierRepository';
import { replaceInvoices } from '@/db/invoiceRepository';
import type { Carrier } from '@/domain/carrier';
import type { Invoice } from '@/domain/invoice';
import type { WinningPeriod } from '@/domain/period';

import { createTestApp, type TestApp } from './createTestApp';
import { buildPeriod } from './factories/period';

export interface SeedRecords {
  carriers?: Carrier[];
  invoices?: Invoice[];
  periods?: WinningPeriod[];
  now?: string;
}

export function publishPeriods({ server }: TestApp, periods: WinningPeriod[]) {
  server.setHandler('GET /periods', () => ({ body: periods }));
}

/** Creates a test app that stores the records and has fetched `periods` from its server. */
export async function createSeededApp({
  carriers = [],
  invoices = [],
  periods = [buildPeriod()],
  now,
}: SeedRecords = {}) {
  const app = await createTestApp({ now });
  await app.services.database.transaction(async (executor) => {
    await replaceCarriers(executor, carriers);
    await replaceInvoices(executor, invoices);
  });
  publishPeriods(app, periods);
  await app.services.refreshPeriods();
  await app.services.reloadRecords();
  return app;
}

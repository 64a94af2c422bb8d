import * as fc from 'fast-check';

import type { RecordSet } from '@/domain/backupDocument';
import { createPhone } from '@test/accountTestApp';
import { buildInvoice } from '@test/factories/invoice';
import { FakeAccountApi } from '@test/fakes/FakeAccountApi';

type Phone = Awaited<ReturnType<typeof createPhone>>;

/** No action deletes an invoice or overwrites the cloud copy. */
const ACTIONS = {
  addInvoice: ({ services }: Phone, stepIndex: number) =>
    services.saveInvoice(buildInvoice({ number: `AB${String(stepIndex).padStart(8, '0')}` })),
  backUp: ({ services }: Phone) => services.backUpNow(),
  async backUpWithLostResponse({ api, server, services }: Phone) {
    server.setHandler('PUT /backup', (request) => ({
      ...api.handlers['PUT /backup'](request),
      status: 504,
    }));
    await services.backUpNow();
  },
  async backUpWithLostCheckpoint({ adapters, api, server, services }: Phone) {
    server.setHandler('PUT /backup', (request) => {
      adapters.sqlite.failingStatementPattern = /insert/;
      return api.handlers['PUT /backup'](request);
    });
    await services.backUpNow();
    adapters.sqlite.failingStatementPattern = null;
  },
  async clearDuringUpload({ api, server, services }: Phone) {
    server.setHandler('PUT /backup', async (request) => {
      await services.clearDevice();
      return api.handlers['PUT /backup'](request);
    });
    await services.backUpNow();
  },
  async merge({ services }: Phone) {
    await services.loadCloudCopy();
    await services.mergeCloudCopy();
  },
  async replace({ services }: Phone) {
    await services.loadCloudCopy();
    await services.replaceWithCloudCopy();
  },
  async emptyWhileSignedOut(phone: Phone) {
    await phone.services.signOut();
    await phone.writeRecords({});
  },
  loseTokens: ({ adapters }: Phone) => adapters.sessionStorage.deleteSession(),
};

const stepsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.constantFrom(0, 1),
    actionName: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  }),
  { minLength: 20, maxLength: 30 },
);

function listInvoiceNumbers(records?: Pick<RecordSet, 'invoices'>) {
  return records?.invoices.map(({ number }) => number) ?? [];
}

async function restartAndSignIn({ adapters, api }: Phone) {
  const phone = await createPhone(api, adapters);
  await phone.services.sendPendingRequests();
  await phone.signIn();
  return phone;
}

test('no sequence of actions on two phones removes an invoice from the backup', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const api = new FakeAccountApi();
    const phones = [await createPhone(api), await createPhone(api)] as const;

    for (const [stepIndex, { phoneIndex, actionName }] of steps.entries()) {
      const expectedNumbers = listInvoiceNumbers(api.findBackup()?.document);
      const phone = await restartAndSignIn(phones[phoneIndex]);

      await ACTIONS[actionName](phone, stepIndex);
      await phone.services.sendPendingRequests();

      expect(listInvoiceNumbers(api.findBackup()?.document)).toEqual(
        expect.arrayContaining(expectedNumbers),
      );
    }
  });

  await fc.assert(property, { numRuns: 8 });
});

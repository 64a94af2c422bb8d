import { readRecordSet, replaceRecordSet } from '@/db/recordSetRepository';
import { getBackupStatus } from '@/domain/accountState';
import type { RecordSet } from '@/domain/backupDocument';

import { createTestApp } from './createTestApp';
import { buildCarrier } from './factories/carrier';
import { buildRecordSet } from './factories/recordSet';
import type { FakeAdapters } from './fakeAdapters';
import { FakeAccountApi } from './fakes/FakeAccountApi';

/** Creates an app that talks to `api`. Pass the `adapters` of another to simulate a restart. */
export async function createPhone(api = new FakeAccountApi(), adapters?: Partial<FakeAdapters>) {
  const app = await createTestApp({ adapters, now: null });
  const { services, server } = app;
  api.installHandlers(server);
  const getState = services.accountStore.getState;

  return {
    ...app,
    api,
    getState,
    getStatus: () => getBackupStatus(getState(), services.revisionStore.getState().revision),
    readRecords: () => services.database.read(readRecordSet),
    writeRecords: (records: Partial<RecordSet>) =>
      services.writeRecords((executor) => replaceRecordSet(executor, buildRecordSet(records))),
    addCarrier: (code: string) => services.saveCarrier({ label: 'Added', code, isDefault: false }),

    signIn(email = 'user@example.com') {
      app.adapters.authBrowser.email = email;
      return services.signIn('google');
    },

    /** Resolves when the next request to `route` arrives, to the function that answers it. */
    holdRequest(route: keyof FakeAccountApi['handlers']) {
      return new Promise<() => void>((onArrival) => {
        server.setHandler(route, async (request) => {
          server.setHandler(route, api.handlers[route]);
          await new Promise<void>(onArrival);
          return api.handlers[route](request);
        });
      });
    },
  };
}

/** Creates a phone whose `records` were backed up at its sign-in. */
export async function createBackedUpPhone(
  records: Partial<RecordSet> = { carriers: [buildCarrier({ code: '/CLOUD01' })] },
) {
  const phone = await createPhone();
  await phone.writeRecords(records);
  await phone.signIn();
  return phone;
}

/** Creates a phone that has just signed in to an account whose backup holds `cloud`. */
export async function createSecondPhone(cloud?: Partial<RecordSet>, local?: Partial<RecordSet>) {
  const phone = await createPhone((await createBackedUpPhone(cloud)).api);
  if (local) {
    await phone.writeRecords(local);
  }
  await phone.signIn();
  return phone;
}

export function listCarrierCodes(records?: Pick<RecordSet, 'carriers'>) {
  return records?.carriers.map(({ code }) => code).sort();
}

import { loadServices } from '@/services/services';

import { setClock, TEST_INSTANT } from './clock';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';

interface TestAppOptions {
  /** Pass the `adapters` of an earlier app to simulate a restart. */
  adapters?: Partial<FakeAdapters>;
  /** The frozen time; `null` leaves the clock to the test. */
  now?: string | null;
  isFirstRun?: boolean;
}

/** Creates the app's services on real SQLite and fake adapters, without rendering. */
export async function createTestApp({
  adapters: adapterOverrides,
  now = TEST_INSTANT,
  isFirstRun = false,
}: TestAppOptions = {}) {
  if (now) {
    setClock(now);
  }
  const adapters = createFakeAdapters(adapterOverrides);
  const services = await loadServices(adapters);
  if (!isFirstRun && services.settingsStore.getState().language === null) {
    await services.updateSettings({ language: 'en' });
  }
  return { adapters, services, server: adapters.server };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

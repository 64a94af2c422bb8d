import { FakeAdBanner } from '@dev/adapters/FakeAdBanner';
import { FakeDatePicker } from '@dev/adapters/FakeDatePicker';
import { FakeDisplay } from '@dev/adapters/FakeDisplay';
import { FakeLocation } from '@dev/adapters/FakeLocation';

import { FakeAuthBrowser } from './fakes/FakeAuthBrowser';
import { FakeBackgroundTask } from './fakes/FakeBackgroundTask';
import { FakeFilePicker } from './fakes/FakeFilePicker';
import { FakeLiveUpdates } from './fakes/FakeLiveUpdates';
import { FakeMapView } from './fakes/FakeMapView';
import { FakeNetwork } from './fakes/FakeNetwork';
import { FakeNotifier } from './fakes/FakeNotifier';
import { FakeQuickActions } from './fakes/FakeQuickActions';
import { FakeScanner } from './fakes/FakeScanner';
import { FakeServer } from './fakes/FakeServer';
import { FakeSessionStorage } from './fakes/FakeSessionStorage';
import { MemorySqlite } from './fakes/MemorySqlite';

function createDefaultFakes() {
  return {
    server: new FakeServer(),
    sqlite: new MemorySqlite(),
    network: new FakeNetwork(),
    liveUpdates: new FakeLiveUpdates(),
    haptics: { notifySuccess: jest.fn(), notifyWarning: jest.fn(), notifyTap: jest.fn() },
    display: new FakeDisplay(),
    notifier: new FakeNotifier(),
    scanner: new FakeScanner(),
    quickActions: new FakeQuickActions(),
    backgroundTask: new FakeBackgroundTask(),
    location: new FakeLocation(),
    filePicker: new FakeFilePicker(),
    sessionStorage: new FakeSessionStorage(),
    authBrowser: new FakeAuthBrowser(),
    AdBanner: FakeAdBanner,
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
  };
}

export type FakeAdapters = ReturnType<typeof createDefaultFakes>;

export function createFakeAdapters(overrides: Partial<FakeAdapters> = {}) {
  const fakes = { ...createDefaultFakes(), ...overrides };
  return { ...fakes, httpTransport: fakes.server.httpTransport };
}

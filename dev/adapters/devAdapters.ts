import { getAdapter } from 'axios';

import type { Adapters } from '@/adapters/Adapters';
import { deviceAuthBrowser } from '@/adapters/authBrowser/deviceAuthBrowser';
import { deviceHaptics } from '@/adapters/haptics/deviceHaptics';
import { deviceLiveUpdates } from '@/adapters/liveUpdates/deviceLiveUpdates';
import { deviceNetwork } from '@/adapters/network/deviceNetwork';
import { createDeviceQuickActions } from '@/adapters/quickActions/deviceQuickActions';
import { deviceSqlite } from '@/adapters/sqlite/deviceSqlite';

import { devBackgroundTask } from './devBackgroundTask';
import { devFilePicker } from './devFilePicker';
import { devLocation } from './devLocation';
import { devNotifier } from './devNotifier';
import { devScanner } from './devScanner';
import { devSessionStorage } from './devSessionStorage';
import { FakeAdBanner } from './FakeAdBanner';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeDisplay } from './FakeDisplay';
import { SchematicMapView } from './schematicMap/SchematicMapView';

/** The device adapters, with stand-ins for those that cannot run in a browser. */
export const devAdapters: Adapters = {
  httpTransport: getAdapter('xhr'),
  sqlite: deviceSqlite,
  network: deviceNetwork,
  liveUpdates: deviceLiveUpdates,
  haptics: deviceHaptics,
  display: new FakeDisplay(),
  notifier: devNotifier,
  scanner: devScanner,
  quickActions: createDeviceQuickActions(),
  backgroundTask: devBackgroundTask,
  location: devLocation,
  filePicker: devFilePicker,
  sessionStorage: devSessionStorage,
  authBrowser: deviceAuthBrowser,
  AdBanner: FakeAdBanner,
  DatePicker: FakeDatePicker,
  MapView: SchematicMapView,
};

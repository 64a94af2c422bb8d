import { getAdapter } from 'axios';

import type { Adapters } from './Adapters';
import { DeviceAdBanner } from './adBanner/deviceAdBanner';
import { deviceAuthBrowser } from './authBrowser/deviceAuthBrowser';
import { deviceBackgroundTask } from './backgroundTask/deviceBackgroundTask';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { createDeviceDisplay } from './display/deviceDisplay';
import { deviceFilePicker } from './filePicker/deviceFilePicker';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceLiveUpdates } from './liveUpdates/deviceLiveUpdates';
import { deviceLocation } from './location/deviceLocation';
import { DeviceMapView } from './mapView/DeviceMapView';
import { deviceNetwork } from './network/deviceNetwork';
import { deviceNotifier } from './notifier/deviceNotifier';
import { createDeviceQuickActions } from './quickActions/deviceQuickActions';
import { deviceScanner } from './scanner/deviceScanner';
import { deviceSessionStorage } from './sessionStorage/deviceSessionStorage';
import { deviceSqlite } from './sqlite/deviceSqlite';

export const deviceAdapters: Adapters = {
  httpTransport: getAdapter('xhr'),
  sqlite: deviceSqlite,
  network: deviceNetwork,
  liveUpdates: deviceLiveUpdates,
  haptics: deviceHaptics,
  display: createDeviceDisplay(),
  notifier: deviceNotifier,
  scanner: deviceScanner,
  quickActions: createDeviceQuickActions(),
  backgroundTask: deviceBackgroundTask,
  location: deviceLocation,
  filePicker: deviceFilePicker,
  sessionStorage: deviceSessionStorage,
  authBrowser: deviceAuthBrowser,
  AdBanner: DeviceAdBanner,
  DatePicker: DeviceDatePicker,
  MapView: DeviceMapView,
};

import type { AxiosAdapter } from 'axios';

import type { AdBanner } from './adBanner/AdBanner';
import type { AuthBrowser } from './authBrowser/AuthBrowser';
import type { BackgroundTask } from './backgroundTask/BackgroundTask';
import type { DatePicker } from './datePicker/DatePicker';
import type { Display } from './display/Display';
import type { FilePicker } from './filePicker/FilePicker';
import type { Haptics } from './haptics/Haptics';
import type { LiveUpdates } from './liveUpdates/LiveUpdates';
import type { Location } from './location/Location';
import type { MapView } from './mapView/MapView';
import type { Network } from './network/Network';
import type { Notifier } from './notifier/Notifier';
import type { QuickActions } from './quickActions/QuickActions';
import type { Scanner } from './scanner/Scanner';
import type { SessionStorage } from './sessionStorage/SessionStorage';
import type { Sqlite } from './sqlite/Sqlite';

/** The device capabilities that an entry point hands to the app. */
export interface Adapters {
  httpTransport: AxiosAdapter;
  sqlite: Sqlite;
  network: Network;
  liveUpdates: LiveUpdates;
  haptics: Haptics;
  display: Display;
  notifier: Notifier;
  scanner: Scanner;
  quickActions: QuickActions;
  backgroundTask: BackgroundTask;
  location: Location;
  filePicker: FilePicker;
  sessionStorage: SessionStorage;
  authBrowser: AuthBrowser;
  AdBanner: AdBanner;
  DatePicker: DatePicker;
  MapView: MapView;
}

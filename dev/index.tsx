import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { App } from '@/App';
import { defineBackgroundRefresh } from '@/services/backgroundRefresh';

import { devAdapters } from './adapters/devAdapters';
import { installKhmerDateNames } from './installKhmerDateNames';

// The sign-in popup returns to this entry only to pass its URL to the window that opened it.
if (maybeCompleteAuthSession().type !== 'success') {
  installKhmerDateNames();
  defineBackgroundRefresh(devAdapters);
  registerRootComponent(() => <App adapters={devAdapters} />);
}

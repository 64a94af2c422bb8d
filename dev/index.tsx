import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { defineBackgroundRefresh } from '@/services/backgroundRefresh';

import { devAdapters } from './adapters/devAdapters';

defineBackgroundRefresh(devAdapters);
registerRootComponent(() => <App adapters={devAdapters} />);

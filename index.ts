import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { deviceAdapters } from '@/adapters/deviceAdapters';
import { App } from '@/App';
import { defineBackgroundRefresh } from '@/services/backgroundRefresh';

defineBackgroundRefresh(deviceAdapters);
registerRootComponent(() => createElement(App, { adapters: deviceAdapters }));

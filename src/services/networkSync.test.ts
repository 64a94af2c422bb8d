import { changeAppState } from '@test/appState';
import { createTestApp } from '@test/createTestApp';
import { flushUpdates } from '@test/userActions';

import { startNetworkSync } from './networkSync';

async function createOfflineApp() {
  const app = await createTestApp();
  app.adapters.network.setConnected(false);
  startNetworkSync(app.services);
  await flushUpdates();
  return app;
}

test('reports one reconnection for repeated connectivity events', async () => {
  const { adapters, services } = await createOfflineApp();
  const listener = jest.fn();
  services.subscribeToReconnect(listener);

  adapters.network.setConnected(true);
  adapters.network.setConnected(true);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('detects on foregrounding a connection that returned without an event', async () => {
  const { adapters, services } = await createOfflineApp();
  jest.spyOn(adapters.network, 'checkIsConnected').mockResolvedValue(true);

  changeAppState('active');
  await flushUpdates();

  expect(services.networkStore.getState().isOffline).toBe(false);
});

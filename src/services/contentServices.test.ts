import { waitFor } from '@testing-library/react-native';

import { createContentTestApp } from '@test/contentTestApp';
import { buildDeal } from '@test/factories/content';

import { startContentSync } from './contentServices';

let stopSync: () => void;

async function startSyncedApp() {
  const app = await createContentTestApp({ deals: [buildDeal()] });
  stopSync = startContentSync(app.services);
  return app;
}

afterEach(() => stopSync());

it('refreshes the periods after their live update', async () => {
  const { adapters, server } = await startSyncedApp();

  jest.spyOn(Math, 'random').mockReturnValueOnce(0);
  adapters.liveUpdates.broadcastTopic('periods');

  await waitFor(() => expect(server.listRequests('GET /periods')).toHaveLength(1));
});

it('announces a deal published between the toggle and the first background run', async () => {
  const { adapters, dealEndpoint, services } = await startSyncedApp();
  await services.updateSettings({ dealAlerts: true });
  await waitFor(() => expect(dealEndpoint.responseStatuses).toEqual([200]));
  dealEndpoint.publishItems([buildDeal({ title: { en: 'Pizza' } })]);

  await services.postContentAlerts();

  expect(adapters.notifier.delivered).toMatchObject([{ title: '1 new deal', body: 'Pizza' }]);
});

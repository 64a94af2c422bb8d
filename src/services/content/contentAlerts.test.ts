import type { Settings } from '@/domain/settings';
import { setClock } from '@test/clock';
import { type ContentTestApp, createContentTestApp } from '@test/contentTestApp';
import { createTestApp } from '@test/createTestApp';
import { buildDeal, buildDeals, buildNewsItem } from '@test/factories/content';

async function setToggles({ services }: ContentTestApp, toggles: Partial<Settings>) {
  const previousSettings = services.settingsStore.getState();
  await services.updateSettings(toggles);
  await services.resetAlertBaselines(services.settingsStore.getState(), previousSettings);
}

async function createSubscribedApp(deals = [buildDeal()]) {
  const app = await createContentTestApp({ deals, news: [buildNewsItem()] });
  await setToggles(app, { dealAlerts: true, newsAlerts: true });
  return app;
}

async function pollAlertTitles({
  adapters,
  services,
}: Pick<ContentTestApp, 'adapters' | 'services'>) {
  await services.postContentAlerts();
  return adapters.notifier.delivered.map(({ title }) => title);
}

it('posts one summary per kind', async () => {
  const app = await createSubscribedApp();
  app.dealEndpoint.publishItems(buildDeals(4));
  app.newsEndpoint.publishItems([buildNewsItem({ title: { en: 'Typhoon day' } })]);

  await app.services.postContentAlerts();

  expect(app.adapters.notifier.delivered).toEqual([
    { id: 'deals', title: '4 new deals', body: 'Deal 1\nDeal 2\nDeal 3', path: 'deals' },
    { id: 'news', title: '1 new article', body: 'Typhoon day', path: 'news' },
  ]);
});

it('posts nothing for what existed when the toggle was turned on', async () => {
  expect(await pollAlertTitles(await createSubscribedApp())).toEqual([]);
});

it('posts nothing for what was published while the toggle was off', async () => {
  const app = await createSubscribedApp();
  await setToggles(app, { dealAlerts: false });
  app.dealEndpoint.publishItems([buildDeal()]);

  await setToggles(app, { dealAlerts: true });

  expect(await pollAlertTitles(app)).toEqual([]);
});

it('posts nothing for existing items when the toggle was turned on offline', async () => {
  const app = await createContentTestApp({ deals: [buildDeal()] });
  app.server.isReachable = false;
  await setToggles(app, { dealAlerts: true });

  app.server.isReachable = true;

  expect(await pollAlertTitles(app)).toEqual([]);
});

it('sends no request while both toggles are off', async () => {
  const app = await createContentTestApp({ deals: [buildDeal()] });

  await app.services.postContentAlerts();

  expect(app.server.requests).toEqual([]);
});

it('announces an item once across restarts', async () => {
  const app = await createSubscribedApp();
  app.dealEndpoint.publishItems([buildDeal()]);
  await app.services.postContentAlerts();

  const restartedApp = await createTestApp({ adapters: app.adapters });

  expect(await pollAlertTitles(restartedApp)).toEqual(['1 new deal']);
});

it.each([
  ['21:59', ['1 new deal']],
  ['22:00', []],
  ['07:59', []],
  ['08:00', ['1 new deal']],
])('at %s in Taiwan posts %j', async (time, expectedTitles) => {
  const app = await createSubscribedApp();
  app.dealEndpoint.publishItems([buildDeal()]);

  setClock(`2027-01-09T${time}:00+08:00`);

  expect(await pollAlertTitles(app)).toEqual(expectedTitles);
});

it('announces in the morning what a poll at night skipped', async () => {
  const app = await createSubscribedApp();
  app.dealEndpoint.publishItems([buildDeal()]);
  setClock('2027-01-09T03:00:00+08:00');
  await app.services.postContentAlerts();

  setClock('2027-01-09T09:00:00+08:00');

  expect(await pollAlertTitles(app)).toEqual(['1 new deal']);
});

it('does not announce an item that moved up from the second page', async () => {
  const deals = buildDeals(21);
  const app = await createSubscribedApp(deals);

  app.dealEndpoint.deleteItem(deals[0]!);

  expect(await pollAlertTitles(app)).toEqual([]);
});

it('states no count when the new items exceed one page', async () => {
  const app = await createSubscribedApp();

  app.dealEndpoint.publishItems(buildDeals(30));

  expect(await pollAlertTitles(app)).toEqual(['Many new deals']);
});

it('announces news when the deals request fails', async () => {
  const app = await createSubscribedApp();
  app.server.setHandler('GET /deals', () => ({ status: 503 }));

  app.newsEndpoint.publishItems([buildNewsItem()]);

  expect(await pollAlertTitles(app)).toEqual(['1 new article']);
});

it('transfers no body when nothing changed', async () => {
  const app = await createSubscribedApp();

  await app.services.postContentAlerts();

  expect(app.dealEndpoint.responseStatuses).toEqual([200, 304]);
});

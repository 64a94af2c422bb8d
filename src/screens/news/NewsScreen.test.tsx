import { act, screen, waitFor } from '@testing-library/react-native';

import { setClock } from '@test/clock';
import {
  closeAppAfterCaching,
  pressRow,
  pullToRefresh,
  openTab,
  renderTab,
} from '@test/contentScreens';
import { createContentTestApp } from '@test/contentTestApp';
import { buildNewsItem } from '@test/factories/content';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const TITLE = 'How to read your payslip';

function createAppWithArticle() {
  return createContentTestApp({ news: [buildNewsItem({ title: { en: TITLE } })] });
}

async function renderNews() {
  const app = await createAppWithArticle();
  await renderTab(app, 'News');
  await screen.findByText(TITLE);
  return app;
}

async function createAppWithCache() {
  const app = await renderNews();
  await closeAppAfterCaching(app);
  return app;
}

it('offers Retry when nothing is cached and the request fails', async () => {
  const app = await createAppWithArticle();
  app.server.isReachable = false;
  await renderTab(app, 'News');
  await screen.findByText('Could not load news');

  app.server.isReachable = true;
  await pressButton('Retry');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it('shows a year-old cache with its date after a restart offline', async () => {
  const app = await createAppWithCache();
  app.server.isReachable = false;
  setClock('2028-02-01T00:00:00Z');

  await renderTab(app, 'News');

  expect(await screen.findByText('Offline · as of Jan 8, 12:00')).toBeVisible();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('transfers no body when nothing changed since the previous launch', async () => {
  const app = await createAppWithCache();

  await renderTab(app, 'News');

  await waitFor(() => expect(app.newsEndpoint.responseStatuses).toEqual([200, 304]));
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('refetches in the language that the user switches to', async () => {
  const { server } = await renderNews();
  await openTab('More');
  await pressRow('Language');

  await pressRow('ไทย');

  await waitFor(() =>
    expect(server.listRequests('GET /news').at(-1)?.query).toEqual({ language: 'th' }),
  );
});

it('keeps the cache readable after a language change offline', async () => {
  const app = await createAppWithCache();
  app.server.isReachable = false;
  await app.services.updateSettings({ language: 'th' });

  await renderApp(app);
  await openTab(app.services.i18n.t('tabs.news'));

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it.each([
  ["a captive portal's page", { body: '<html>Sign in to Wi-Fi</html>' }],
  ["a captive portal's 404", { status: 404, body: '<html>Not found</html>' }],
  ['an empty body', { body: '' }],
  ['a malformed item', { body: { results: [{ id: 1 }], next: null } }],
])('keeps the cache after %s', async (_description, response) => {
  const { server } = await renderNews();
  server.setHandler('GET /news', () => response);

  await pullToRefresh();

  expect(await screen.findByText('Offline')).toBeVisible();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it.each([
  ['truncated JSON', 'substr(json, 1, 80)'],
  ['JSON of another shape', `replace(json, '"results"', '"items"')`],
])('drops a cache entry that is %s', async (_description, corruptionSql) => {
  const app = await createAppWithCache();
  app.adapters.sqlite.nativeDatabase.exec(
    `UPDATE key_values SET json = ${corruptionSql} WHERE key LIKE 'tanstack-query%'`,
  );

  await renderTab(app, 'News');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(app.newsEndpoint.responseStatuses).toEqual([200, 200]);
});

it('shows the Offline banner when the device reports no connectivity', async () => {
  const { adapters } = await renderNews();

  await act(async () => adapters.network.setConnected(false));

  expect(screen.getByText('Offline')).toBeVisible();
});

it('refetches when connectivity returns', async () => {
  const { adapters, newsEndpoint } = await renderNews();
  await act(async () => adapters.network.setConnected(false));
  newsEndpoint.publishItems([buildNewsItem({ title: { en: 'Typhoon day' } })]);

  await act(async () => adapters.network.setConnected(true));

  expect(await screen.findByText('Typhoon day')).toBeOnTheScreen();
});

it.each([
  ['2027-01-07T16:00:00Z', 'Today'],
  ['2027-01-07T15:59:00Z', 'Yesterday'],
  ['2026-12-31T16:00:00Z', 'Jan 1'],
  ['2026-12-29T00:00:00Z', 'Dec 29, 2026'],
])('dates an article of %s as %p', async (publishedAt, expectedDate) => {
  await renderTab(await createContentTestApp({ news: [buildNewsItem({ publishedAt })] }), 'News');

  expect(await screen.findByText(expectedDate)).toBeOnTheScreen();
});

import { waitFor } from '@testing-library/react-native';

import { replaceFavorites } from '@/db/favoriteRepository';
import { type ContentTestApp, createContentTestApp } from '@test/contentTestApp';
import { buildDeal, buildDeals, buildFavorite, buildFavoriteEntry } from '@test/factories/content';

import { refreshFavoriteSnapshots } from './favoriteSnapshots';

const deal = buildDeal();

async function createAppWithSavedDeals(deals = [deal]) {
  const app = await createContentTestApp({ deals });
  await Promise.all(
    deals.map((item) => app.services.saveFavorite(buildFavoriteEntry('deal', item))),
  );
  return app;
}

function listEntries({ services }: ContentTestApp) {
  return [...services.favoritesStore.getState().entries.values()];
}

function listSnapshots(app: ContentTestApp) {
  return listEntries(app).map(({ snapshot }) => snapshot);
}

function refreshAllSnapshots(app: ContentTestApp) {
  return refreshFavoriteSnapshots(app.services, listEntries(app));
}

it('stores the edited content', async () => {
  const app = await createAppWithSavedDeals();
  app.dealEndpoint.publishItems([{ ...deal, merchant: 'Cloud Tea' }]);

  await refreshAllSnapshots(app);

  expect(listSnapshots(app)).toMatchObject([{ content: { merchant: 'Cloud Tea' } }]);
});

it("marks content as removed after the server's 404", async () => {
  const app = await createAppWithSavedDeals();
  app.dealEndpoint.deleteItem(deal);

  await refreshAllSnapshots(app);

  expect(listSnapshots(app)).toMatchObject([{ kind: 'removed' }]);
});

it('recovers content that is published again', async () => {
  const app = await createAppWithSavedDeals();
  app.dealEndpoint.deleteItem(deal);
  await refreshAllSnapshots(app);
  app.dealEndpoint.publishItems([deal]);

  await refreshAllSnapshots(app);

  expect(listSnapshots(app)).toMatchObject([{ kind: 'deal' }]);
});

it.each([
  ["a captive portal's page", { status: 200, body: '<html>Sign in to Wi-Fi</html>' }],
  ["a captive portal's 404", { status: 404, body: '<html>Not found</html>' }],
  ["a proxy's JSON 404", { status: 404, body: { detail: 'Not found.' } }],
  ['a server error', { status: 503 }],
])('keeps the snapshot after %s', async (_description, response) => {
  const app = await createAppWithSavedDeals();
  const expectedSnapshots = listSnapshots(app);
  app.server.setHandler(`GET /deals/${deal.id}`, () => response);

  await expect(refreshAllSnapshots(app)).rejects.toThrow();

  expect(listSnapshots(app)).toEqual(expectedSnapshots);
});

it('stops after one batch when the server is unreachable', async () => {
  const app = await createAppWithSavedDeals(buildDeals(30));
  app.server.isReachable = false;

  await expect(refreshAllSnapshots(app)).rejects.toThrow('Network Error');

  expect(app.server.requests).toHaveLength(5);
});

describe('after an abort', () => {
  async function runAbortedRefresh() {
    const app = await createAppWithSavedDeals(buildDeals(30));
    const previousSnapshots = listSnapshots(app);
    await refreshFavoriteSnapshots(app.services, listEntries(app), AbortSignal.abort());
    return { app, previousSnapshots };
  }

  it('requests no further batch', async () => {
    const { app } = await runAbortedRefresh();

    expect(app.server.requests).toHaveLength(5);
  });

  it('stores no response, which could overwrite that of a later run', async () => {
    const { app, previousSnapshots } = await runAbortedRefresh();

    expect(listSnapshots(app)).toEqual(previousSnapshots);
  });
});

it('transfers no body for unchanged content', async () => {
  const app = await createAppWithSavedDeals();

  await refreshAllSnapshots(app);
  await refreshAllSnapshots(app);

  expect(app.dealEndpoint.responseStatuses).toEqual([200, 304]);
});

it('does not make a backup pending', async () => {
  const app = await createAppWithSavedDeals();
  const expectedState = app.services.revisionStore.getState();

  await refreshAllSnapshots(app);

  expect(app.services.revisionStore.getState()).toEqual(expectedState);
});

it('fetches the content of restored favorites', async () => {
  const app = await createContentTestApp({ deals: [deal] });
  const favorites = [buildFavorite({ refId: deal.id })];
  await app.services.writeRecords((executor) => replaceFavorites(executor, favorites));

  await app.services.reloadFavorites();

  await waitFor(() => expect(listSnapshots(app)).toMatchObject([{ content: { id: deal.id } }]));
});

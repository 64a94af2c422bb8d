import { act, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { FavoriteEntry } from '@/domain/favoriteEntry';
import { pressRow, renderTab } from '@test/contentScreens';
import { type ContentTestApp, createContentTestApp } from '@test/contentTestApp';
import {
  buildDeal,
  buildDeals,
  buildFavorite,
  buildFavoriteEntry,
  buildNewsItem,
} from '@test/factories/content';
import { buildPlace } from '@test/factories/place';
import { pressButton, pressControl } from '@test/userActions';

const deal = buildDeal({ title: { en: 'Milk tea' } });
const dealEntry = buildFavoriteEntry('deal', deal, { snapshotTitle: 'Milk tea when saved' });

async function renderFavorites(app: ContentTestApp, entries: FavoriteEntry[]) {
  await Promise.all(entries.map((entry) => app.services.saveFavorite(entry)));
  await renderTab(app, 'More');
  await pressRow('Favorites');
}

async function renderSavedDeal() {
  const app = await createContentTestApp({ deals: [deal] });
  await renderFavorites(app, [dealEntry]);
  await screen.findByText('Milk tea');
  return app;
}

async function renderOffline(entries: FavoriteEntry[]) {
  const app = await createContentTestApp();
  app.server.isReachable = false;
  await renderFavorites(app, entries);
  await screen.findByText('Offline');
}

it('explains how to save when it is empty', async () => {
  await renderFavorites(await createContentTestApp(), []);

  expect(await screen.findByText('Tap ☆ to save')).toBeVisible();
});

it('has one section for each saved kind', async () => {
  await renderOffline([buildFavoriteEntry('place', buildPlace()), dealEntry]);

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

  expect(headings).toEqual(['Favorites', 'Deals', 'Places']);
});

it('keeps an expired deal and marks it', async () => {
  await renderOffline([buildFavoriteEntry('deal', buildDeal({ validTo: '2027-01-07' }))]);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

it("shows snapshotTitle and No longer available after the server's 404", async () => {
  const app = await createContentTestApp({ deals: [deal] });
  app.dealEndpoint.deleteItem(deal);

  await renderFavorites(app, [dealEntry]);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.getByText('Milk tea when saved')).toBeOnTheScreen();
});

it('does not open a removed favorite from the copy in a loaded list', async () => {
  const app = await createContentTestApp({ deals: [deal] });
  await app.services.saveFavorite(dealEntry);
  await renderTab(app, 'Deals');
  await screen.findByText('Milk tea');
  app.dealEndpoint.deleteItem(deal);
  await pressControl('tab', 'More');
  await pressRow('Favorites');

  await pressRow('No longer available');

  expect(await screen.findByText('This was removed from Onglai.')).toBeOnTheScreen();
});

it('does not mark a favorite as removed after a network failure', async () => {
  await renderOffline([dealEntry]);

  expect(screen.queryByText('No longer available')).not.toBeOnTheScreen();
});

it('opens a saved article offline', async () => {
  await renderOffline([buildFavoriteEntry('news', buildNewsItem())]);

  await pressRow('How to read your payslip');

  expect(await screen.findByText('Call 1955 when a figure looks wrong.')).toBeVisible();
});

it('opens a saved place on the Map tab offline', async () => {
  const place = buildPlace({ name: 'Grand Mosque', address: 'No. 62, Xinsheng S. Rd.' });
  await renderOffline([buildFavoriteEntry('place', place)]);

  await pressRow('Grand Mosque');

  expect(await screen.findByText(place.address)).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('stays open when a removed place is pressed', async () => {
  const favorite = buildFavorite({ kind: 'place', snapshotTitle: 'Closed store' });
  const snapshot = { kind: 'removed', etag: null, fetchedAt: favorite.savedAt } as const;
  await renderOffline([{ favorite, snapshot }]);

  await pressRow('Closed store');

  expect(screen.getByText('This was removed from Onglai.')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Favorites' })).toBeVisible();
});

it('keeps an open deal readable offline after its star is cleared', async () => {
  await renderOffline([dealEntry]);
  await pressRow('Milk tea');

  await pressControl('checkbox', 'Save Milk tea');

  await screen.findByRole('checkbox', { checked: false });
  expect(screen.getByText('Large cups only.')).toBeVisible();
});

it('lists a restored favorite by snapshotTitle until it is fetched', async () => {
  await renderOffline([{ favorite: buildFavorite({ snapshotTitle: 'Restored' }), snapshot: null }]);

  expect(screen.getByText('Restored')).toBeOnTheScreen();
});

it('removes a favorite on a swipe', async () => {
  await renderSavedDeal();

  await act(async () => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());

  expect(await screen.findByText('Tap ☆ to save')).toBeVisible();
});

it('restores a removed favorite on Undo', async () => {
  await renderSavedDeal();
  await pressButton('Remove Milk tea from favorites');
  await screen.findByText('Tap ☆ to save');

  await pressButton('Undo');

  expect(await screen.findByText('Milk tea')).toBeOnTheScreen();
});

it('keeps a favorite whose removal failed', async () => {
  const { adapters } = await renderSavedDeal();
  adapters.sqlite.failingStatementPattern = /insert into "tombstones"/;
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await pressButton('Remove Milk tea from favorites');

  expect(await screen.findByText(/^Could not save/)).toBeVisible();
  expect(screen.getByText('Milk tea')).toBeOnTheScreen();
});

it('mounts a bounded number of rows', async () => {
  await renderOffline(buildDeals(300).map((item) => buildFavoriteEntry('deal', item)));

  expect(screen.getAllByText(/^Deal \d+$/).length).toBeLessThan(25);
});

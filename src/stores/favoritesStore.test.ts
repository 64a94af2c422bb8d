import { listFavorites, replaceFavorites } from '@/db/favoriteRepository';
import { readFavoriteSnapshots } from '@/db/favoriteSnapshotRepository';
import { favoriteSnapshots } from '@/db/schema/favoriteSnapshots';
import { listTombstones } from '@/db/tombstoneRepository';
import { getFavoriteKey } from '@/domain/favorite';
import { createTestApp } from '@test/createTestApp';
import { buildDeal, buildFavoriteEntry } from '@test/factories/content';

const entry = buildFavoriteEntry('deal', buildDeal());
const favoriteKey = getFavoriteKey(entry.favorite);

async function createAppWithFavorite() {
  const app = await createTestApp();
  await app.services.saveFavorite(entry);
  return app;
}

it('keeps a favorite and its snapshot across a restart', async () => {
  const { adapters } = await createAppWithFavorite();

  const { services } = await createTestApp({ adapters });
  await services.loadFavorites();

  expect(services.favoritesStore.getState().entries.get(favoriteKey)).toMatchObject({
    favorite: { id: entry.favorite.id },
    snapshot: entry.snapshot,
  });
});

it('stores the same content once', async () => {
  const { services } = await createAppWithFavorite();

  await services.saveFavorite(buildFavoriteEntry('deal', buildDeal({ id: entry.favorite.refId })));

  expect(await services.database.read(listFavorites)).toHaveLength(1);
});

it('writes a tombstone that is later than the removed favorite', async () => {
  const { services } = await createAppWithFavorite();

  await services.removeFavorite(entry.favorite);

  expect(await services.database.read(listTombstones)).toEqual([
    {
      kind: 'favorite',
      id: entry.favorite.id,
      naturalKey: favoriteKey,
      deletedAt: '2027-01-08T04:00:00.001Z',
    },
  ]);
});

it('supersedes the tombstone when the favorite is saved again', async () => {
  const { services } = await createAppWithFavorite();
  await services.removeFavorite(entry.favorite);

  await services.saveFavorite(entry);

  expect(await services.database.read(listTombstones)).toEqual([]);
  expect(await services.database.read(listFavorites)).toEqual([
    { ...entry.favorite, updatedAt: '2027-01-08T04:00:00.002Z' },
  ]);
});

it('discards a snapshot that arrives after its favorite was removed', async () => {
  const { services } = await createAppWithFavorite();
  await services.removeFavorite(entry.favorite);

  await services.saveFavoriteSnapshots(new Map([[entry.favorite, entry.snapshot!]]));

  expect(services.favoritesStore.getState().entries.size).toBe(0);
  expect(await services.database.read(readFavoriteSnapshots)).toEqual(new Map());
});

it('keeps only the snapshots of the favorites that a restore keeps', async () => {
  const { services } = await createAppWithFavorite();
  await services.saveFavorite(buildFavoriteEntry('deal', buildDeal()));

  await services.writeRecords((executor) => replaceFavorites(executor, [entry.favorite]));

  expect([...(await services.database.read(readFavoriteSnapshots)).keys()]).toEqual([favoriteKey]);
});

it('loads a favorite whose snapshot is corrupt', async () => {
  const { services } = await createAppWithFavorite();
  await services.database.transaction((executor) =>
    executor.update(favoriteSnapshots).set({ json: '{"kind":' }),
  );

  await services.loadFavorites();

  expect(services.favoritesStore.getState().entries.get(favoriteKey)?.snapshot).toBeNull();
});

import { randomUUID } from 'node:crypto';

import type { Deal, NewsItem } from '@/api/generated';
import type { Favorite, FavoriteKind } from '@/domain/favorite';
import { type FavoriteEntry, favoriteSnapshotSchema } from '@/domain/favoriteEntry';

/** Builds a deal as the server sends it. */
export function buildDeal(overrides: Partial<Deal> = {}): Deal {
  return {
    id: randomUUID(),
    title: { en: 'Brown sugar milk tea' },
    terms: { en: 'Large cups only.' },
    originalLanguage: 'en',
    merchant: 'Pearl Lane',
    merchantChineseName: '珍珠巷',
    category: 'drink',
    kind: 'bogo',
    offer: null,
    weekdays: [],
    imageUrl: '',
    thumbnailUrl: '',
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    publishedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Builds deals titled "Deal 1", "Deal 2" and so on. */
export function buildDeals(dealCount: number): Deal[] {
  return Array.from({ length: dealCount }, (_, index) =>
    buildDeal({ title: { en: `Deal ${index + 1}` } }),
  );
}

/** Builds an article as the server sends it. */
export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: randomUUID(),
    category: 'labor',
    title: { en: 'How to read your payslip' },
    body: { en: 'Each deduction is listed.\n\nCall 1955 when a figure looks wrong.' },
    originalLanguage: 'en',
    publishedAt: '2027-01-01T00:00:00Z',
    sourceName: '',
    sourceUrl: '',
    ...overrides,
  };
}

export function buildFavorite(overrides: Partial<Favorite> = {}): Favorite {
  return {
    id: randomUUID(),
    kind: 'deal',
    refId: randomUUID(),
    snapshotTitle: 'Brown sugar milk tea',
    savedAt: '2026-10-01T00:00:00.000Z',
    updatedAt: '2026-10-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildFavoriteEntry(
  kind: FavoriteKind,
  content: { id: string },
  overrides: Partial<Favorite> = {},
): FavoriteEntry {
  const favorite = buildFavorite({ kind, refId: content.id, ...overrides });
  const snapshot = { kind, content, etag: null, fetchedAt: favorite.savedAt };
  return { favorite, snapshot: favoriteSnapshotSchema.parse(snapshot) };
}

import type { Deal, NewsItem } from '@/api/generated';

import { createTestApp } from './createTestApp';
import { FakeContentEndpoint } from './fakes/FakeContentEndpoint';

interface PublishedContent {
  deals?: Deal[];
  news?: NewsItem[];
}

/** Creates a test app whose server publishes `deals` and `news`. */
export async function createContentTestApp({ deals, news }: PublishedContent = {}) {
  const app = await createTestApp();
  return {
    ...app,
    dealEndpoint: new FakeContentEndpoint<Deal>(app.server, 'deals', deals),
    newsEndpoint: new FakeContentEndpoint<NewsItem>(app.server, 'news', news),
  };
}

export type ContentTestApp = Awaited<ReturnType<typeof createContentTestApp>>;

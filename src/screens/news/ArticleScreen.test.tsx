import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import type { NewsItem } from '@/api/generated';
import { pullToRefresh, pressRow, renderTab } from '@test/contentScreens';
import { createContentTestApp } from '@test/contentTestApp';
import { buildNewsItem } from '@test/factories/content';
import { pressControl } from '@test/userActions';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

async function renderArticle(overrides: Partial<NewsItem> = {}) {
  const newsItem = buildNewsItem({ title: { en: 'Minimum wage' }, ...overrides });
  const app = await createContentTestApp({ news: [newsItem] });
  await renderTab(app, 'News');
  await pressRow('Minimum wage');
  await screen.findByRole('heading', { name: 'Minimum wage' });
  return { ...app, newsItem };
}

it("names the language of a body that is not in the reader's language", async () => {
  await renderArticle({ body: { 'zh-Hant': '最低工資調整。' } });

  expect(screen.getByText(/^Not translated.*繁體中文$/)).toBeVisible();
});

it("has no language notice in the reader's language", async () => {
  await renderArticle();

  expect(screen.queryByText(/^Not translated/)).not.toBeOnTheScreen();
});

it('opens the source in the in-app browser', async () => {
  await renderArticle({ sourceUrl: 'https://example.org/wage' });

  await pressControl('link', /Open the source/);

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/wage', expect.anything());
});

it('offers no link for a source that is not http(s)', async () => {
  await renderArticle({ sourceUrl: 'tel:110' });

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

it('says that a deleted article is no longer available', async () => {
  const { newsEndpoint, newsItem } = await renderArticle();
  newsEndpoint.deleteItem(newsItem);

  await pullToRefresh();

  expect(await screen.findByText('No longer available')).toBeVisible();
});

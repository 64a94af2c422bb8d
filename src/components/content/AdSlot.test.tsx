import { act, screen } from '@testing-library/react-native';

import { openTab, pressRow, renderTab } from '@test/contentScreens';
import { createContentTestApp } from '@test/contentTestApp';
import { buildDeal, buildNewsItem } from '@test/factories/content';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const title = { en: 'Published item' };

async function renderFeed(tabName: 'Deals' | 'News') {
  const app = await createContentTestApp({
    deals: [buildDeal({ title })],
    news: [buildNewsItem({ title })],
  });
  await renderTab(app, tabName);
  await screen.findByText(title.en);
  return app;
}

function queryMountedAd() {
  return screen.queryByText('Advertisement', { includeHiddenElements: true });
}

describe.each(['Deals', 'News'] as const)('%s', (tabName) => {
  it('shows an ad under the list', async () => {
    await renderFeed(tabName);

    expect(screen.getByText('Advertisement')).toBeVisible();
  });

  it('shows no ad on the details', async () => {
    await renderFeed(tabName);

    await pressRow(title.en);

    await screen.findByRole('heading', { name: title.en });
    expect(screen.queryByText('Advertisement')).not.toBeOnTheScreen();
  });
});

it.each(['Invoices', 'Map', 'More'])('mounts no ad on the %s tab', async (name) => {
  await renderApp();

  await openTab(name);

  expect(queryMountedAd()).not.toBeOnTheScreen();
});

it('mounts no ad on the barcode screen', async () => {
  const app = await createContentTestApp();
  await app.services.saveCarrier({ label: 'My phone', code: '/ABC1234', isDefault: true });
  await renderApp(app);

  await pressButton('Show the barcode of My phone');

  await screen.findByRole('button', { name: 'Copy the code' });
  expect(queryMountedAd()).not.toBeOnTheScreen();
});

it('collapses when the banner fails to load', async () => {
  const { adapters } = await renderFeed('Deals');

  await act(async () => adapters.network.setConnected(false));

  expect(queryMountedAd()).not.toBeOnTheScreen();
});

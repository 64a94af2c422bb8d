import { act, screen, waitFor } from '@testing-library/react-native';

import * as dealImageModule from '@/components/deals/DealImage';
import * as favoriteButtonModule from '@/components/favorites/FavoriteButton';
import { changeAppState } from '@test/appState';
import { setClock } from '@test/clock';
import { pressRow, renderTab } from '@test/contentScreens';
import { createContentTestApp } from '@test/contentTestApp';
import { buildDeal, buildDeals } from '@test/factories/content';
import { fillField, pressButton, pressControl } from '@test/userActions';

const milkTea = buildDeal({ title: { en: 'Milk tea' }, category: 'drink' });
const pizza = buildDeal({ title: { en: 'Pizza' }, category: 'restaurant' });

async function renderDeals(deals = [milkTea, pizza]) {
  const app = await createContentTestApp({ deals });
  await renderTab(app, 'Deals');
  await screen.findAllByRole('checkbox');
  return app;
}

function listDealTitles() {
  return screen
    .queryAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel.replace('Save ', ''));
}

async function selectCategory(name: string) {
  await pressControl('radio', name);
}

async function searchDeals(text: string) {
  await pressButton('Search');
  await fillField('Search deals', text);
  // The debounce measures its delay with `Date`, which is frozen.
  jest.setSystemTime(Date.now() + 1_000);
}

async function scrollToEnd() {
  await act(async () =>
    screen.UNSAFE_getByProps({ keyboardDismissMode: 'on-drag' }).props.onEndReached(),
  );
}

describe.each([
  ['online', true],
  ['offline', false],
])('%s', (_description, isReachable) => {
  beforeEach(async () => {
    const { server } = await renderDeals();
    server.isReachable = isReachable;
  });

  it('filters by category', async () => {
    await selectCategory('Drink');

    await waitFor(() => expect(listDealTitles()).toEqual(['Milk tea']));
  });

  it('says when a category has no deals', async () => {
    await selectCategory('Convenience store');

    expect(await screen.findByText('No deals in this category')).toBeVisible();
  });

  it('searches', async () => {
    await searchDeals(' Pizza ');

    await waitFor(() => expect(listDealTitles()).toEqual(['Pizza']));
  });

  it('opens the details', async () => {
    await pressRow('Milk tea');

    expect(await screen.findByText('Large cups only.')).toBeVisible();
    expect(screen.getByText('珍珠巷')).toBeVisible();
  });
});

it('filters a completely loaded list without a request', async () => {
  const { server } = await renderDeals();

  await selectCategory('Drink');

  expect(server.listRequests('GET /deals')).toHaveLength(1);
});

describe('with pages that are not loaded', () => {
  const burger = buildDeal({ title: { en: 'Burger' }, category: 'restaurant' });
  const deals = [pizza, ...buildDeals(20), burger];

  it('lists the whole category', async () => {
    await renderDeals(deals);

    await selectCategory('Restaurant');

    await waitFor(() => expect(listDealTitles()).toEqual(['Pizza', 'Burger']));
  });

  it('searches on the server', async () => {
    await renderDeals(deals);

    await searchDeals('Burger');

    await waitFor(() => expect(listDealTitles()).toEqual(['Burger']));
  });

  it('lists the cached part of a category offline', async () => {
    const { server } = await renderDeals(deals);
    server.isReachable = false;

    await selectCategory('Restaurant');

    await screen.findByText('Offline');
    expect(listDealTitles()).toEqual(['Pizza']);
  });

  it('shows no empty state for an uncached category offline', async () => {
    const { server } = await renderDeals(deals);
    server.isReachable = false;

    await selectCategory('Other');

    expect(await screen.findByText('Could not load deals')).toBeVisible();
  });
});

it.each([
  ['Buy 2 get 1', { type: 'buyGet', buyQuantity: 2, freeQuantity: 1 }],
  ['21% off', { type: 'percentOff', percentOff: 21 }],
  ['2nd item 40% off', { type: 'secondItemPercentOff', percentOff: 40 }],
  ['Discount', { type: 'unknownToThisVersion' }],
])('shows the badge %p for %j', async (expectedLabel, offerFields) => {
  const offer = { buyQuantity: null, freeQuantity: null, percentOff: null, ...offerFields };

  await renderDeals([buildDeal({ kind: 'discount', offer })]);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

it.each([
  ['2027-01-08T23:59:59+08:00', ['Milk tea']],
  ['2027-01-09T00:00:00+08:00', []],
])('at %s lists %j from a cache whose deal ends on January 8', async (now, expectedTitles) => {
  const { server } = await renderDeals([{ ...milkTea, validTo: '2027-01-08' }]);
  server.isReachable = false;

  setClock(now);
  await act(async () => changeAppState('active'));

  await screen.findByText('Offline');
  expect(listDealTitles()).toEqual(expectedTitles);
});

it('shows a new deal after a live update', async () => {
  const { adapters, dealEndpoint } = await renderDeals([milkTea]);
  dealEndpoint.publishItems([pizza]);

  jest.spyOn(Math, 'random').mockReturnValueOnce(0);
  adapters.liveUpdates.broadcastTopic('deals');

  expect(await screen.findByText('Pizza')).toBeOnTheScreen();
});

it('requests the next page at the end of the list', async () => {
  const { server } = await renderDeals(buildDeals(21));

  await scrollToEnd();

  await waitFor(() => expect(screen.queryByText('Load more')).not.toBeOnTheScreen());
  expect(server.listRequests('GET /deals').map(({ query }) => query)).toEqual([
    { language: 'en' },
    { language: 'en', cursor: '20' },
  ]);
});

it('keeps the loaded deals when the next page fails', async () => {
  const { server } = await renderDeals(buildDeals(21));
  server.isReachable = false;

  await scrollToEnd();

  expect(await screen.findByText('Could not load more.')).toBeOnTheScreen();
  expect(screen.getByText('Deal 1')).toBeOnTheScreen();
});

it('mounts a bounded number of rows', async () => {
  await renderDeals(buildDeals(40));

  await scrollToEnd();

  await waitFor(() => expect(screen.queryByText('Load more')).not.toBeOnTheScreen());
  expect(listDealTitles().length).toBeLessThan(25);
});

it('re-renders only the star that was pressed', async () => {
  const renderStar = jest.spyOn(favoriteButtonModule, 'FavoriteButton');
  const renderRowImage = jest.spyOn(dealImageModule, 'DealImage');
  await renderDeals(buildDeals(10));
  renderStar.mockClear();
  renderRowImage.mockClear();

  await pressControl('checkbox', 'Save Deal 3');

  await screen.findByRole('checkbox', { checked: true });
  expect(renderStar).toHaveBeenCalledTimes(1);
  expect(renderRowImage).not.toHaveBeenCalled();
});

it('reports a star that could not be saved', async () => {
  const { adapters } = await renderDeals([milkTea]);
  adapters.sqlite.failingStatementPattern = /insert into "favorites"/;
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await pressControl('checkbox', 'Save Milk tea');

  expect(await screen.findByText(/^Could not save/)).toBeVisible();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

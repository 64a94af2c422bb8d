import { getStars, scrollToRow } from './support/content';
import { expect, test } from './support/fixtures';
import {
  dragSheetOpen,
  getPlaceRow,
  GRAND_MOSQUE,
  HSINCHU_STATION,
  openMap,
  panMap,
  selectPlaceCategory,
} from './support/map';

const METERS_PER_DEGREE_LAT = 111_195;
const DISTANCE_PATTERN = /^~?[\d.]+ k?m/;

test.beforeEach(({ app }) => app.completeFirstRun());

test('acceptance check 7: a mosque 1,200 m away shows "1.2 km" behind 300 nearer stores', async ({
  app,
  page,
  server,
}) => {
  const position = { lat: GRAND_MOSQUE.lat + 1200 / METERS_PER_DEGREE_LAT, lng: GRAND_MOSQUE.lng };
  await server.runPython(`
from places.models import Place
Place.objects.bulk_create(
    Place(name=f"Store {index}", category="store", lat=${position.lat} + index // 20 * 0.0003, lng=${position.lng} + index % 20 * 0.0003)
    for index in range(300)
)`);
  await openMap(app, { position });
  await expect(app.getText('The nearest 200 places')).toBeVisible();
  expect(await getStars(app).count(), 'mounted rows').toBeLessThan(40);

  await selectPlaceCategory(app, 'mosque');

  await expect(getPlaceRow(page, GRAND_MOSQUE.name)).toContainText('1.2 km');
});

test('acceptance check 8: with location denied, the banner shows and distances do not', async ({
  app,
  page,
}) => {
  await openMap(app, { permission: 'denied' });

  await expect(app.getText('Location is not allowed, so distances are hidden.')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
  await expect(getPlaceRow(page, 'Corner Mart Station')).toBeVisible();
  await expect(app.getText(DISTANCE_PATTERN)).toHaveCount(0);
});

test('acceptance check 9: a starred deal, article and place make three sections', async ({
  app,
}) => {
  const titles = [];
  for (const tab of ['deals', 'news', 'map'] as const) {
    await app.openTab(tab);
    const star = getStars(app).first();
    await star.click();
    await expect(star).toBeChecked();
    titles.push(String(await star.getAttribute('aria-label')).replace('Save ', ''));
  }

  await app.openMoreScreen('favorites');

  await expect(app.page.getByRole('heading')).toHaveText(['Favorites', 'Deals', 'News', 'Places']);
  for (const title of titles) {
    await expect(app.getText(title)).toBeVisible();
  }
});

test('a pin opens its place with the address, distance and star', async ({ app, page }) => {
  await openMap(app);

  await page.getByTestId('schematic-map').getByLabel(GRAND_MOSQUE.name).click();

  await expect(page.getByRole('heading', { name: GRAND_MOSQUE.name })).toBeVisible();
  await expect(app.getText('臺北市大安區新生南路2段62號')).toBeInViewport();
  await expect(app.getText('770 m ·')).toBeInViewport();
  await expect(getStars(app)).toBeInViewport();
});

test('"Search this area" lists the places around the panned center', async ({ app, page }) => {
  await openMap(app);
  await expect(getPlaceRow(page, GRAND_MOSQUE.name)).toBeVisible();
  const countText = app.getText(/places within 5 km/);
  const nearbyCountText = await countText.innerText();

  await panMap(page, 380);
  await app.getButton('Search this area').click();

  await expect(app.getText('In this area')).toBeVisible();
  await expect(countText).not.toHaveText(nearbyCountText);
});

test('the wider search finds the nearest mosque from Hsinchu', async ({ app, page }) => {
  await openMap(app, { position: HSINCHU_STATION });
  await selectPlaceCategory(app, 'mosque');

  await app.getButton('Search within 150 km').click();

  await expect(getPlaceRow(page, 'Longgang Mosque')).toContainText('31.8 km');
});

test('a saved place opens from Favorites after a restart without the server', async ({
  app,
  page,
}) => {
  await openMap(app);
  const star = page.getByRole('checkbox', { name: `Save ${GRAND_MOSQUE.name}` });
  await star.click();
  await expect(star).toBeChecked();
  await app.disconnectServer();
  await app.restartApp();

  await app.openMoreScreen('favorites');
  await app.getText(GRAND_MOSQUE.name).click();

  await expect(app.getText('臺北市大安區新生南路2段62號')).toBeInViewport();
});

test('a saved place opens from Favorites on a map that is already open', async ({ app, page }) => {
  await openMap(app);
  await page.getByRole('checkbox', { name: `Save ${GRAND_MOSQUE.name}` }).click();

  await app.openMoreScreen('favorites');
  await app.getText(GRAND_MOSQUE.name).click();

  await expect(app.getButton('Show a driver')).toBeInViewport();
});

test('closing the card of the farthest place returns to its row', async ({ app, page }) => {
  await openMap(app);
  await expect(getPlaceRow(page, GRAND_MOSQUE.name)).toBeInViewport();
  await dragSheetOpen(app);
  const row = getPlaceRow(page, 'Adobo Corner');
  await scrollToRow(page, row);
  await row.click();

  await app.getButton('Close').click();

  await expect(row).toBeInViewport({ ratio: 0.9 });
});

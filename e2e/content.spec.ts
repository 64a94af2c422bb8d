import type { AppDriver } from './support/AppDriver';
import { getStars, scrollToRow, searchFeed, selectCategory, starRow } from './support/content';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const FIRST_DEAL = 'Brown sugar milk tea, large';
const LAST_DEAL = 'Mango shaved ice';
const DRINK_DEALS = [FIRST_DEAL, 'Passion fruit green tea', 'Iced matcha latte'];
const FIRST_ARTICLE = 'How to read your payslip and check overtime';

/** Opens a feed and returns the response to its list request. */
async function openFeed(app: AppDriver, topic: 'deals' | 'news') {
  const response = app.page.waitForResponse(`${API_URL}/${topic}?*`);
  await app.openTab(topic);
  await expect(getStars(app).first()).toBeVisible();
  return response;
}

async function restartWithCache(app: AppDriver, topic: 'deals' | 'news') {
  await openFeed(app, topic);
  // SQLite writes are queued, so the list is stored once a later star is.
  await starRow(app, 0);
  await app.restartApp();
}

test.beforeEach(({ app }) => app.completeFirstRun());

test('acceptance check 6: the drink category lists only drink-shop deals', async ({ app }) => {
  await openFeed(app, 'deals');
  await expect(app.getText('Fried chicken lunch set')).toBeVisible();

  await selectCategory(app, 'Drink');

  await expect(getStars(app)).toHaveCount(DRINK_DEALS.length);
  for (const title of DRINK_DEALS) {
    await expect(app.getText(title)).toBeVisible();
  }
});

test('acceptance check 12: in airplane mode, News shows its cache and the Offline banner', async ({
  app,
  context,
}) => {
  await restartWithCache(app, 'news');

  await context.setOffline(true);
  await app.openTab('news');

  await expect(app.getText(/^Offline · as of Jan 8, 12:\d\d$/)).toBeVisible();
  await expect(app.getText(FIRST_ARTICLE)).toBeVisible();
});

test('a deal published in the admin appears in an open app', async ({ app, server }) => {
  await openFeed(app, 'deals');
  const admin = await server.openAdmin();

  await admin.goto('/admin/deals/deal/add/');
  await admin.locator('[name=merchant]').fill('Taro House');
  await admin.locator('[name=category]').selectOption('drink');
  await admin.locator('[name=title_en]').fill('Taro milk');
  await admin.locator('[name=valid_from]').fill('2027-01-08');
  await admin.locator('[name=valid_to]').fill('2027-01-31');
  await admin.locator('[name=is_published]').check();
  await admin.locator('[name=_save]').click();

  await expect(app.getText('Taro milk')).toBeInViewport();
});

test('a live update does not move the rows of a scrolled list', async ({ app, page, server }) => {
  await openFeed(app, 'deals');
  await getStars(app).first().hover();
  await page.mouse.wheel(0, 400);
  await expect(app.getText(FIRST_DEAL)).not.toBeInViewport();
  const row = app.getText('Large pizza, takeaway');
  await row.hover();
  const expectedBox = await row.boundingBox();

  await server.runPython(`
from django.utils import timezone
from deals.models import Deal
from deals.tests.factories import DealFactory
Deal.objects.update(merchant="Renamed")
DealFactory(published_at=timezone.now())`);

  await expect(app.getText('Renamed ·').first()).toBeVisible();
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

for (const topic of ['deals', 'news'] as const) {
  test(`an unchanged refresh of ${topic} transfers no body`, async ({ app }) => {
    await restartWithCache(app, topic);

    const response = await openFeed(app, topic);

    expect(response.status()).toBe(304);
  });
}

test.describe('with the seed behind a page of newer deals', () => {
  test.beforeEach(async ({ app, server }) => {
    await server.runPython(`
from django.utils import timezone
from deals.tests.factories import DealFactory
DealFactory.create_batch(30, published_at=timezone.now())`);
    await openFeed(app, 'deals');
  });

  test('scrolling loads the following pages', async ({ app, page }) => {
    await getStars(app).first().hover();

    await scrollToRow(page, app.getText(LAST_DEAL));

    await expect(app.getButton('Load more')).toBeHidden();
  });

  test('a scrolled list shows the deals that remain after a live update', async ({
    app,
    page,
    server,
  }) => {
    await getStars(app).first().hover();
    await scrollToRow(page, app.getText(LAST_DEAL));

    await server.runPython(`
from deals.models import Deal
Deal.objects.exclude(title__en="${FIRST_DEAL}").delete()`);

    await expect(getStars(app)).toHaveCount(1);
    await expect(app.getText(FIRST_DEAL)).toBeInViewport();
  });

  test('search finds a deal that is not loaded', async ({ app }) => {
    await searchFeed(app, 'BANH MI');

    await expect(getStars(app)).toHaveCount(1);
    await expect(app.getText('Grilled chicken bánh mì')).toBeVisible();
  });
});

test('a swipe removes a favorite, and Undo restores it', async ({ app, page }) => {
  await openFeed(app, 'deals');
  await starRow(app, 0);
  await app.openMoreScreen('favorites');
  // Hovering waits until the list has laid out the row.
  await app.getText(FIRST_DEAL).hover();
  const { y } = (await app.getText(FIRST_DEAL).boundingBox())!;

  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 10 });
  await page.mouse.up();
  await expect(app.getText('Tap ☆ to save')).toBeVisible();
  await app.getButton('Undo').click();

  await expect(app.getText(FIRST_DEAL)).toBeInViewport();
});

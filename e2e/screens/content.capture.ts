import {
  getStars,
  openFeedRow,
  searchFeed,
  selectCategory,
  starRow,
  suspendRequest,
} from '../support/content';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, page }) => {
  // A live update arrives after a random delay, and would replace the state being captured.
  await page.routeWebSocket(/\/live$/, () => undefined);
  await app.completeFirstRun();
});

test('deals and news', async ({ app, captureScreen, page, t }) => {
  await app.openTab('deals');
  await starRow(app, 0);
  await captureScreen('deals-list');
  await openFeedRow(app, 2);
  await captureScreen('deals-detail');
  await app.goBack();
  await searchFeed(app, 'Slice House');
  await expect(getStars(app)).toHaveCount(1);
  await captureScreen('deals-search');
  await selectCategory(app, t('deals.categories.convenienceStore'));
  await expect(app.getButton(t('content.showAll'))).toBeVisible();
  await captureScreen('deals-search-empty');

  await app.openTab('news');
  await starRow(app, 0);
  await captureScreen('news-list');
  await openFeedRow(app, 0);
  await captureScreen('news-article');
  await app.goBack();
  await page.context().setOffline(true);
  await expect(app.getText(t('common.offline'))).toBeVisible();
  await captureScreen('news-offline');
  // This article of the seed is in English only.
  await searchFeed(app, 'garbage truck music');
  await expect(getStars(app)).toHaveCount(1);
  await openFeedRow(app, 0);
  await captureScreen('news-article-untranslated-offline');
});

for (const topic of ['deals', 'news'] as const) {
  test(`${topic} without content`, async ({ app, captureScreen, page, t }) => {
    const listUrl = `${API_URL}/${topic}?*`;
    const abortRequest = await suspendRequest(app, listUrl);
    await app.openTab(topic);
    await captureScreen(`${topic}-loading`);

    await abortRequest();
    await expect(app.getText(t(`${topic}.loadFailed`))).toBeVisible();
    await captureScreen(`${topic}-failed`);

    await page.route(listUrl, (route) => route.fulfill({ json: { results: [], next: null } }));
    await app.getButton(t('common.retry')).click();
    await expect(app.getText(t(`${topic}.empty`))).toBeVisible();
    await captureScreen(`${topic}-empty`);

    await page.getByRole('radio').nth(1).click();
    await expect(app.getText(t(`${topic}.emptyCategory`))).toBeVisible();
    await captureScreen(`${topic}-empty-category`);
  });
}

test('favorites', async ({ app, captureScreen, page, server, t }) => {
  await app.openMoreScreen('favorites');
  await captureScreen('favorites-empty');

  await app.getButton(t('favorites.browseDeals')).click();
  await starRow(app, 1);
  for (const tab of ['deals', 'news', 'map'] as const) {
    await app.openTab(tab);
    await starRow(app, 0);
  }
  await app.openMoreScreen('favorites');
  await captureScreen('favorites-list');
  await app.goBack();

  await server.runPython(`
from core.changes import notify_content_changed
from core.topics import Topic
Deal.objects.filter(category="drink").update(valid_from="2027-01-01", valid_to="2027-01-07")
NewsItem.objects.all().unpublish()
notify_content_changed(Topic.DEALS)`);
  await app.openMoreScreen('favorites');
  await expect(app.getText(t('content.unavailable'))).toBeVisible();
  await captureScreen('favorites-expired-removed');
  const abortRequest = await suspendRequest(app, `${API_URL}/news/*`);
  await app.getRow(t('content.unavailable')).click();
  await captureScreen('news-article-loading');
  await abortRequest();
  await expect(app.getText(t('news.detailLoadFailed'))).toBeVisible();
  await captureScreen('news-article-failed');
  await app.getButton(t('common.retry')).click();
  await expect(app.getText(t('content.unavailableHint'))).toBeVisible();
  await captureScreen('news-article-removed');
  await app.getButton(t('common.back')).first().click();

  await page.context().setOffline(true);
  await app.getRow(t('content.unavailable')).locator('+ button').click();
  await expect(app.getButton(t('common.undo'))).toBeVisible();
  await captureScreen('favorites-offline-undo');
});

test('help lines and about', async ({ app, captureScreen }) => {
  await app.openMoreScreen('helpLines');
  await captureScreen('help-lines');
  await app.getText('165').scrollIntoViewIfNeeded();
  await captureScreen('help-lines-advice');
  await app.goBack();

  await app.openMoreScreen('about');
  await captureScreen('about');
});

import { expect, type Locator, type Page, type Route } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** The star of each row of the focused feed, in display order until rows are recycled. */
export function getStars({ page }: AppDriver) {
  return page.getByRole('checkbox');
}

export async function starRow(app: AppDriver, rowIndex: number) {
  await getStars(app).nth(rowIndex).click();
  await expect(getStars(app).nth(rowIndex)).toBeChecked();
}

export async function openFeedRow(app: AppDriver, rowIndex: number) {
  await getStars(app).nth(rowIndex).locator('../..').getByRole('button').click();
}

/** Scrolls the list under the pointer downward until `row` is in the viewport. */
export async function scrollToRow(page: Page, row: Locator) {
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(row).toBeInViewport({ ratio: 0.9, timeout: 500 });
  }).toPass({ timeout: 30_000 });
}

export async function selectCategory({ page }: AppDriver, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function searchFeed(app: AppDriver, text: string) {
  await app.getButton(app.t('common.search')).click();
  await app.page.getByRole('searchbox').fill(text);
}

/** Leaves the next request to `url` pending, and returns the function that fails it. */
export async function suspendRequest({ page }: AppDriver, url: string) {
  const routes: Route[] = [];
  await page.route(url, (route) => routes.push(route));
  return async () => {
    await expect.poll(() => routes.length).toBeGreaterThan(0);
    await Promise.all(routes.map((route) => route.abort()));
    await page.unroute(url);
  };
}

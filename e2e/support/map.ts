import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import type { FakeLocationState } from '../../dev/adapters/FakeLocation';
import type { PlaceCategory } from '../../src/domain/place';

export const GRAND_MOSQUE = { name: 'Taipei Grand Mosque', lat: 25.027937, lng: 121.534212 };
/** 32 km from the nearest mosque. */
export const HSINCHU_STATION = { lat: 24.8016, lng: 120.9716 };

/** Holds until the page is loaded again. */
export async function setLocationState(page: Page, state: Partial<FakeLocationState>) {
  await page.evaluate((patch) => globalThis.fakeLocation.setState(patch), state);
}

/** Leaves the tab first, because the screen reads the permission when it gains focus. */
export async function openMap(app: AppDriver, locationState: Partial<FakeLocationState> = {}) {
  await app.openTab('more');
  await setLocationState(app.page, locationState);
  await app.openTab('map');
}

export async function selectPlaceCategory(app: AppDriver, category: PlaceCategory) {
  await app.page
    .getByRole('radio', { name: app.t(`map.categories.${category}`), exact: true })
    .click();
}

/** Matches a part of the row's text, because Chinese interfaces show the English name second. */
export function getPlaceRow(page: Page, name: string) {
  return page.getByRole('button').filter({ hasText: name });
}

/** Drags along the left edge, where no pin takes the gesture. */
export async function panMap(page: Page, offsetX: number) {
  await page.mouse.move(0, 220);
  await page.mouse.down();
  await page.mouse.move(offsetX, 220, { steps: 8 });
  await page.mouse.up();
}

/** Leaves the pointer over the list. */
export async function dragSheetOpen(app: AppDriver) {
  const { mouse } = app.page;
  await app.getButton(app.t('map.listHandle')).hover();
  await mouse.down();
  await mouse.move(195, 60, { steps: 10 });
  await mouse.up();
  await mouse.move(195, 500);
}

import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  getPlaceRow,
  GRAND_MOSQUE,
  HSINCHU_STATION,
  openMap,
  panMap,
  selectPlaceCategory,
  setLocationState,
} from '../support/map';

test.beforeEach(({ app }) => app.completeFirstRun());

test('map with places', async ({ app, page, t, captureScreen }) => {
  await openMap(app);
  await expect(getPlaceRow(page, GRAND_MOSQUE.name)).toBeVisible();
  await captureScreen('map-nearby');

  await app.getButton(t('map.listHandle')).click();
  await captureScreen('map-list-expanded');

  await getPlaceRow(page, 'Jasmine Hot Pot').click();
  await captureScreen('map-card-muslim-friendly');

  await selectPlaceCategory(app, 'mosque');
  await getPlaceRow(page, GRAND_MOSQUE.name).click();
  await captureScreen('map-card');

  await selectPlaceCategory(app, 'store');
  await expect(getPlaceRow(page, 'Toko Nanas Jaya')).toBeVisible();
  await panMap(page, 120);
  await expect(app.getButton(t('map.searchArea'))).toBeVisible();
  await captureScreen('map-panned');

  await app.disconnectServer();
  await app.getButton(t('map.recenter')).click();
  await expect(app.getText(t('map.lastResults'))).toBeVisible();
  await captureScreen('map-offline');

  await getPlaceRow(page, 'Toko Nanas Jaya').click();
  await app.getButton(t('map.card.showDriver')).click();
  await captureScreen('map-card-driver');
});

test('map without places', async ({ app, page, t, captureScreen }) => {
  await page.route(`${API_URL}/places?*`, (route) => route.abort(), { times: 1 });
  await openMap(app, { position: HSINCHU_STATION });
  await expect(app.getText(t('map.loadFailed'))).toBeVisible();
  await captureScreen('map-failed');

  await selectPlaceCategory(app, 'mosque');
  const widenButton = app.getButton(t('map.empty.widen', { radiusKm: 150 }));
  await expect(widenButton).toBeVisible();
  await captureScreen('map-empty');

  await widenButton.click();
  await expect(getPlaceRow(page, 'Longgang Mosque')).toBeVisible();
  await captureScreen('map-wide-search');
});

test('location states', async ({ app, page, t, captureScreen }) => {
  await openMap(app, { permission: 'undetermined', promptDecision: 'denied' });
  await expect(getPlaceRow(page, 'Newcomer Help Desk')).toBeVisible();
  await captureScreen('map-location-not-asked');

  await app.getButton(t('map.location.allow')).click();
  await captureScreen('map-location-denied');

  await openMap(app, { permission: 'granted', isServiceEnabled: false });
  await captureScreen('map-location-disabled');

  await openMap(app, { isServiceEnabled: true, isApproximate: true });
  await expect(getPlaceRow(page, 'Toko Nanas Jaya')).toBeVisible();
  await captureScreen('map-location-approximate');

  await setLocationState(page, { position: { lat: -6.2, lng: 106.8 } });
  await expect(getPlaceRow(page, 'Newcomer Help Desk')).toBeVisible();
  await captureScreen('map-location-outside-taiwan');

  await app.restartApp();
  await openMap(app, { position: null });
  await captureScreen('map-location-locating');

  await page.clock.fastForward('00:15');
  await expect(getPlaceRow(page, 'Newcomer Help Desk')).toBeVisible();
  await captureScreen('map-location-timed-out');
});

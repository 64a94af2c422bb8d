import { act, screen } from '@testing-library/react-native';

import { setClock } from '@test/clock';
import { buildCarrier } from '@test/factories/carrier';
import { renderApp } from '@test/renderApp';
import { createSeededApp } from '@test/seedRecords';
import { pressButton } from '@test/userActions';

const DRAW_ID = 'draw:2026-11';

async function createAppWithDeliveredReminder() {
  const app = await createSeededApp();
  await app.services.reconcileReminders();
  setClock('2027-01-25T09:00+08:00');
  app.adapters.notifier.fireDueNotifications();
  return app;
}

describe('a notification tap', () => {
  it('opens the results of its period in a running app', async () => {
    const { adapters } = await renderApp(await createAppWithDeliveredReminder());
    await act(async () => adapters.notifier.tapNotification(DRAW_ID));
    expect(await screen.findByRole('heading', { name: 'Results' })).toBeVisible();
    expect(await screen.findByText(/115年11-12月/)).toBeVisible();
  });

  it('opens the results of its period from a cold start', async () => {
    const app = await createAppWithDeliveredReminder();
    app.adapters.notifier.tapNotification(DRAW_ID);
    await renderApp(app);
    expect(await screen.findByRole('heading', { name: 'Results' })).toBeVisible();
    expect(await screen.findByText(/115年11-12月/)).toBeVisible();
  });

  it('changes the period of an open results screen', async () => {
    const app = await createAppWithDeliveredReminder();
    app.adapters.notifier.openPath('results/2026-09');
    await renderApp(app);
    await act(async () => app.adapters.notifier.tapNotification(DRAW_ID));
    expect(await screen.findByText(/115年11-12月/)).toBeVisible();
  });

  it.each([
    ['deals', 'Deals'],
    ['news', 'News'],
  ])('opens the tab of the path %s from a cold start', async (path, name) => {
    const app = await createSeededApp();
    app.adapters.notifier.openPath(path);
    await renderApp(app);
    expect(await screen.findByRole('tab', { name })).toBeSelected();
  });
});

describe('a quick action', () => {
  it('opens the default barcode from a cold start', async () => {
    const carriers = [
      buildCarrier({ label: 'Old', code: '/OLD1234', isDefault: false }),
      buildCarrier({ label: 'Main', code: '/ABC1234', isDefault: true }),
    ];
    const app = await createSeededApp({ carriers });
    app.adapters.quickActions.openPath('barcode');
    await renderApp(app);
    expect(await screen.findByRole('heading', { name: 'Main' })).toBeVisible();
  });

  it('opens the scanner in a running app', async () => {
    const { adapters } = await renderApp();
    await act(async () => adapters.quickActions.openPath('scan'));
    expect(await screen.findByText('Aim at the left QR code')).toBeVisible();
  });

  it('leaves Invoices home beneath the scanner after a cold start', async () => {
    const app = await createSeededApp();
    app.adapters.quickActions.openPath('scan');
    await renderApp(app);
    await pressButton('Back');
    expect(await screen.findByRole('tab', { name: 'Invoices' })).toBeSelected();
  });
});

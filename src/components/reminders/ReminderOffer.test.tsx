import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '@test/createTestApp';
import { buildInvoice } from '@test/factories/invoice';
import { FakeNotifier } from '@test/fakes/FakeNotifier';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const OFFER_TITLE = 'Never miss a prize';

async function renderUnaskedApp() {
  return renderApp(
    await createTestApp({ adapters: { notifier: new FakeNotifier('undetermined') } }),
  );
}

async function saveFirstCarrier() {
  const app = await renderUnaskedApp();
  await act(() => app.services.saveCarrier({ label: 'Phone', code: '/ABC1234', isDefault: true }));
  return app;
}

describe('ReminderOffer', () => {
  it('neither offers nor requests the permission at launch', async () => {
    const { adapters, services } = await renderUnaskedApp();
    await act(services.reconcileReminders);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    expect(adapters.notifier.requestCount).toBe(0);
  });

  it('appears after the first invoice', async () => {
    const { services } = await renderUnaskedApp();
    await act(() => services.saveInvoice(buildInvoice()));
    expect(await screen.findByText(OFFER_TITLE)).toBeVisible();
  });

  it('schedules the reminders when accepted after the first carrier', async () => {
    const { adapters } = await saveFirstCarrier();
    await pressButton('Remind me');
    await waitFor(() => expect(adapters.notifier.scheduled.size).toBe(6));
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const { adapters } = await saveFirstCarrier();
    await pressButton('Not now');
    screen.unmount();
    const { services } = await renderApp(await createTestApp({ adapters }));
    await act(services.reconcileReminders);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

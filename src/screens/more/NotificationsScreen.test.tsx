import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { changeAppState } from '@test/appState';
import { createTestApp } from '@test/createTestApp';
import { FakeNotifier } from '@test/fakes/FakeNotifier';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

async function openNotifications(notifier = new FakeNotifier()) {
  const app = await renderApp(await createTestApp({ adapters: { notifier } }));
  await pressControl('tab', 'More');
  await pressButton(/Notifications/);
  return { notifier, services: app.services };
}

describe('NotificationsScreen', () => {
  it.each([
    [/Draw reminders/, { drawReminder: false }],
    [/New deals/, { dealAlerts: true }],
    [/News alerts/, { newsAlerts: true }],
  ])('saves the toggle %s', async (name, expectedSettings) => {
    const { services } = await openNotifications();
    await pressControl('switch', name);
    expect(services.settingsStore.getState()).toMatchObject(expectedSettings);
  });

  it('requests the permission when a toggle is turned on', async () => {
    await openNotifications(new FakeNotifier('undetermined'));
    await pressControl('switch', /Draw reminders/);
    expect(await screen.findByText('Monday, January 25, 09:00 Taiwan time')).toBeVisible();
  });

  it('shows "Turn on in settings" after a refusal that Android would prompt for again', async () => {
    const { notifier } = await openNotifications(new FakeNotifier('undetermined'));
    jest.spyOn(notifier, 'requestPermission').mockResolvedValue('denied');
    await pressControl('switch', /New deals/);
    expect(await screen.findAllByText('Turn on in settings')).toHaveLength(3);
  });

  it('opens Settings from a toggle while the permission is denied', async () => {
    await openNotifications(new FakeNotifier('denied'));
    await pressControl('switch', /Draw reminders/);
    expect(openSettings).toHaveBeenCalled();
  });

  it('recovers on return from Settings', async () => {
    const { notifier } = await openNotifications(new FakeNotifier('denied'));
    notifier.permission = 'granted';
    await act(async () => changeAppState('active'));
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: /Draw reminders/ })).toBeChecked(),
    );
  });
});

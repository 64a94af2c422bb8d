import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { ScrollView } from 'react-native';

import { changeAppState } from '@test/appState';
import { createTestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openBarcodeScreen() {
  const app = await createTestApp();
  await app.services.saveCarrier({ label: 'Work', code: '/ABC1234', isDefault: true });
  await renderApp(app);
  await pressButton('Show the barcode of Work');
  await screen.findByText('我要用載具');
  return app.adapters;
}

test('enables barcode mode while it is open', async () => {
  const { display } = await openBarcodeScreen();

  expect(display.isBarcodeModeEnabled).toBe(true);
});

test.each(['Close', 'Edit carrier'])('disables barcode mode on "%s"', async (name) => {
  const { display } = await openBarcodeScreen();

  await pressButton(name);

  await waitFor(() => expect(display.isBarcodeModeEnabled).toBe(false));
});

test('disables barcode mode when the app becomes inactive', async () => {
  const { display } = await openBarcodeScreen();

  await act(async () => changeAppState('inactive'));

  expect(display.isBarcodeModeEnabled).toBe(false);
});

test('enables barcode mode again when the app returns', async () => {
  const { display } = await openBarcodeScreen();
  await act(async () => changeAppState('background'));

  await act(async () => changeAppState('active'));

  expect(display.isBarcodeModeEnabled).toBe(true);
});

test('copies the code', async () => {
  await openBarcodeScreen();

  await pressButton('Copy the code');

  await screen.findByText('Code copied');
  expect(setStringAsync).toHaveBeenCalledWith('/ABC1234');
});

describe('showing the second of two carriers', () => {
  let app;
  let scrollSpy;

  beforeEach(async () => {
    app = await createTestApp();
    await app.services.saveCarrier({ label: 'Work', code: '/ABC1234', isDefault: true });
    await app.services.saveCarrier({ label: 'Home', code: '/XYZ9876', isDefault: false });
    await renderApp(app);
    await pressButton('Show the barcode of Home');
    scrollSpy = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  });

  test('the quick action scrolls to the default carrier', async () => {
    await act(async () => app.adapters.quickActions.openPath('barcode'));

    expect(screen.getByRole('heading', { name: 'Work' })).toBeVisible();
    expect(scrollSpy).toHaveBeenLastCalledWith({ x: 0, animated: false });
  });

  test('a swipe changes the title and is not interrupted by scrollTo', async () => {
    fireEvent.scroll(screen.getByText('/XYZ9876'), { nativeEvent: { contentOffset: { x: 100 } } });

    expect(await screen.findByRole('heading', { name: 'Work' })).toBeVisible();
    expect(scrollSpy).not.toHaveBeenCalled();
  });
});

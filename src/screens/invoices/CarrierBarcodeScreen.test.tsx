import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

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

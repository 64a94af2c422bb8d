import { render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { createTestApp } from '@test/createTestApp';
import { createFakeAdapters } from '@test/fakeAdapters';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

import { App } from './App';

test('the first run preselects the language of the device', async () => {
  jest.mocked(getLocales).mockReturnValueOnce([{ languageTag: 'id-ID' }]);

  await renderApp(await createTestApp({ isFirstRun: true }));

  expect(screen.getByRole('radio', { name: 'Bahasa Indonesia' })).toBeChecked();
});

test('the language of the first run is stored', async () => {
  const { adapters, services } = await renderApp(await createTestApp({ isFirstRun: true }));

  await pressControl('radio', 'ไทย');
  await pressButton(services.i18n.t('common.continue'));
  await screen.findAllByRole('tab');

  const restartedApp = await createTestApp({ adapters, isFirstRun: true });
  expect(restartedApp.services.settingsStore.getState().language).toBe('th');
});

test('a failed migration offers a retry that starts the app', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const adapters = createFakeAdapters();
  adapters.sqlite.failingStatementPattern = /CREATE TABLE `invoices`/;
  render(<App adapters={adapters} />);
  await screen.findByText('Onglai could not open your data');

  adapters.sqlite.failingStatementPattern = null;
  await pressButton('Retry');

  expect(await screen.findByText('Choose your language')).toBeVisible();
});

test('a screen that throws offers a retry that returns to Invoices', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  function AdBanner(): never {
    throw new Error('render failure');
  }
  await renderApp(await createTestApp({ adapters: { AdBanner } }));
  await pressControl('tab', 'Deals');
  await screen.findByText('Something went wrong');

  await pressButton('Retry');

  expect(await screen.findByText('Add your first carrier')).toBeVisible();
});

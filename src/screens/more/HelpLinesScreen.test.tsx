import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { pressRow, renderTab } from '@test/contentScreens';
import { createTestApp } from '@test/createTestApp';
import { pressButton } from '@test/userActions';

beforeEach(async () => {
  await renderTab(await createTestApp(), 'More');
  await pressRow('Help lines');
});

it('dials the line that is pressed', async () => {
  await pressButton(/^Call 1955/);

  expect(openURL).toHaveBeenCalledWith('tel:1955');
});

it('names the number when the device cannot call', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity handles tel:119'));

  await pressButton(/^Call 119/);

  expect(await screen.findByText(/Dial 119 on a phone/)).toBeVisible();
});

it("marks the lines that speak the user's language", () => {
  expect(screen.getAllByText('Speaks your language')).toHaveLength(2);
  expect(screen.getAllByText('Interpreter for your language')).toHaveLength(1);
});

import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

async function scanFromCarrierForm(...payloads: string[]) {
  const { adapters } = await renderApp();
  await pressButton('Add carrier');
  await fillField('Label', 'Work phone');
  await pressButton('Scan a carrier barcode');
  await screen.findByRole('switch', { name: 'Flashlight' });
  await act(async () => payloads.forEach((payload) => adapters.scanner.emitScan(payload)));
  return adapters;
}

describe('CarrierScanScreen', () => {
  it.each(['/AB12.+-', '*/AB12.+-*'])(
    'fills the form from %s and keeps its label',
    async (payload) => {
      await scanFromCarrierForm(payload);
      expect(await screen.findByLabelText('Carrier code')).toHaveDisplayValue('/AB12.+-');
      expect(screen.getByLabelText('Label')).toHaveDisplayValue('Work phone');
    },
  );

  it('handles a code that several frames report once', async () => {
    const { haptics } = await scanFromCarrierForm('/ABC1234', '/ABC1234');
    expect(haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  it('rejects the barcode of a receipt', async () => {
    await scanFromCarrierForm('11510KA405170054821');
    expect(screen.getByText('This is not a carrier barcode')).toBeVisible();
  });
});

import { act, screen } from '@testing-library/react-native';

import { buildInvoice } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';
import { renderApp } from '@test/renderApp';
import { createSeededApp, publishPeriods, type SeedRecords } from '@test/seedRecords';
import { fillField, pressButton, pressControl } from '@test/userActions';

async function openQuickCheck(records?: SeedRecords) {
  const app = await renderApp(await createSeededApp(records));
  await pressButton('Quick check');
  return app;
}

async function typeDigits(digits: string) {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

async function submitFullNumber(suffix: string, text: string) {
  await typeDigits(suffix);
  await pressButton('Enter the full number');
  await fillField('Invoice number', text);
  await pressButton('Save and check');
}

describe('QuickCheckScreen', () => {
  it.each([
    ['123', 'Not won'],
    ['017', 'At least 200 TWD'],
    ['522', '10,000,000 TWD only if all 8 digits match'],
  ])('answers %s with "%s" under the printed period', async (suffix, expectedAnswer) => {
    await openQuickCheck();
    await typeDigits(suffix);
    expect(screen.getByText(expectedAnswer)).toBeVisible();
    expect(screen.getByText(/115年09-10月/)).toBeVisible();
  });

  it('clears the answer with the first digit of the next receipt', async () => {
    await openQuickCheck();
    await typeDigits('0174');
    expect(screen.queryByText('At least 200 TWD')).toBeNull();
  });

  it('saves the full number and shows its prize', async () => {
    const { services } = await openQuickCheck();
    await submitFullNumber('017', 'ab-12305017');
    expect(await screen.findByText('1,000 TWD')).toBeVisible();
    expect(await services.listPeriodInvoices('2026-09')).toMatchObject([
      { invoice: { number: 'AB12305017' } },
    ]);
  });

  it('shows a win as claimed on return from its claim steps', async () => {
    await openQuickCheck();
    await submitFullNumber('017', 'AB12305017');
    await pressButton('How to claim');
    await pressButton(/^Mark claimed/);
    await pressButton('Back');
    expect(await screen.findByText('Claimed')).toBeVisible();
  });

  it('shows "Not won" when the other digits of a possible win differ', async () => {
    await openQuickCheck();
    await submitFullNumber('522', 'AB00000522');
    expect(await screen.findByText('Not won')).toBeVisible();
  });

  it('shows the stored result of a number that is already saved', async () => {
    await openQuickCheck({
      invoices: [buildInvoice({ number: 'AB12305017', ineligibleReason: 'voided' })],
    });
    await submitFullNumber('017', 'AB12305017');
    expect(await screen.findByText('Already saved')).toBeVisible();
    expect(screen.getByText('Cannot win')).toBeVisible();
  });

  it.each(['12305017', 'AB12305018'])('rejects the full number %s', async (text) => {
    const { services } = await openQuickCheck();
    await submitFullNumber('017', text);
    expect(await screen.findByText('Enter 2 letters and 8 digits, ending in 017')).toBeVisible();
    expect(await services.listInvoicePeriodIds()).toEqual([]);
  });

  it('accepts a corrected full number', async () => {
    await openQuickCheck();
    await submitFullNumber('017', '12305017');
    await fillField('Invoice number', 'AB12305017');
    await pressButton('Save and check');
    expect(await screen.findByText('1,000 TWD')).toBeVisible();
  });

  it('returns from the form to the keypad on Back', async () => {
    await openQuickCheck();
    await typeDigits('123017');
    await pressButton('Enter the full number');
    await pressButton('Back');
    expect(screen.getByText('2 checked · 1 match')).toBeVisible();
  });

  it('shows no money for a period whose claim window has closed', async () => {
    await openQuickCheck({ periods: [buildPeriod(), buildPeriod({ periodId: '2026-07' })] });
    await pressControl('radio', /07-08月/);
    await typeDigits('017');
    expect(screen.getByText('Too late to claim')).toBeVisible();
    expect(screen.queryByText(/TWD/)).toBeNull();
  });

  it('keeps the period when a new draw arrives', async () => {
    const app = await openQuickCheck();
    publishPeriods(app, [buildPeriod({ periodId: '2026-11' }), buildPeriod()]);
    await act(app.services.refreshPeriods);
    expect(screen.getByRole('radio', { name: /09-10月/ })).toBeChecked();
  });

  it('fetches missing numbers on Retry', async () => {
    const app = await openQuickCheck({ periods: [] });
    publishPeriods(app, [buildPeriod()]);
    await pressButton('Retry');
    expect(await screen.findByText(/115年09-10月/)).toBeVisible();
  });
});

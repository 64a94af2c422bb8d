import { waitFor } from '@testing-library/react-native';

import { changeAppState } from '@test/appState';
import { setClock } from '@test/clock';
import { buildInvoice } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';
import { createSeededApp, type SeedRecords } from '@test/seedRecords';
import { setUpDeviceTimeZone } from '@test/timeZone';

import { startReminderSync } from './reminderServices';

const WINNING_INVOICE = buildInvoice({ number: 'AB00000005' });
const CLAIM_ID = 'claim:2026-09';
const DRAW_ID = 'draw:2026-11';

let stopSync: () => void;

async function startApp(records?: SeedRecords) {
  const { adapters, services } = await createSeededApp(records);
  stopSync = startReminderSync(services);
  await waitFor(() => expect(adapters.notifier.scheduled.size).toBeGreaterThanOrEqual(6));
  return { ...adapters, services };
}

afterEach(() => stopSync());

describe.each([
  ['Asia/Taipei', 9],
  ['Asia/Jakarta', 8],
  ['Asia/Tokyo', 10],
])('on a device in %s', (timeZone, localHour) => {
  setUpDeviceTimeZone(timeZone);

  it('acceptance check 5: a reminder appears on the draw date at 09:00 Taiwan time', async () => {
    const { notifier } = await startApp();

    setClock(new Date(2027, 0, 25, localHour - 1, 59));
    notifier.fireDueNotifications();
    expect(notifier.delivered).toEqual([]);

    setClock(new Date(2027, 0, 25, localHour, 0));
    notifier.fireDueNotifications();
    expect(notifier.delivered).toMatchObject([{ title: 'The invoice lottery draw is today' }]);
  });
});

describe('the claim reminder', () => {
  it('is scheduled when a win is saved', async () => {
    const { notifier, services } = await startApp();
    await services.saveInvoice(WINNING_INVOICE);
    await waitFor(() =>
      expect(notifier.scheduled.get(CLAIM_ID)).toEqual({
        date: new Date('2027-02-26T09:00+08:00'),
        text: {
          title: 'One week left to claim 200 TWD',
          body: 'Claim your Sep–Oct prize money by March 5.',
          path: 'results/2026-09',
        },
      }),
    );
  });

  it('is canceled when the last win is marked claimed', async () => {
    const { notifier, services } = await startApp({ invoices: [WINNING_INVOICE] });
    expect(notifier.scheduled.has(CLAIM_ID)).toBe(true);
    await services.setInvoiceClaimed(WINNING_INVOICE.id, true);
    await waitFor(() => expect(notifier.scheduled.has(CLAIM_ID)).toBe(false));
  });

  it('covers a cloud prize', async () => {
    const invoice = buildInvoice({ isCloudInvoice: true });
    const periods = [buildPeriod({ cloudPrizeVersion: '1' })];
    const { notifier, services } = await startApp({ invoices: [invoice], periods });
    await services.saveCloudPrizeOutcomes([
      { periodId: '2026-09', number: invoice.number, version: '1', amountTwd: 500 },
    ]);
    await waitFor(() => expect(notifier.scheduled.get(CLAIM_ID)?.text.title).toContain('500 TWD'));
  });

  it('is not scheduled for an ineligible invoice', async () => {
    const invoice = buildInvoice({ number: 'AB00000005', ineligibleReason: 'buyerTaxId' });
    const { notifier } = await startApp({ invoices: [invoice] });
    expect(notifier.scheduled.has(CLAIM_ID)).toBe(false);
  });
});

describe('reconciliation', () => {
  it('cancels every reminder when the setting is turned off', async () => {
    const { notifier, services } = await startApp({ invoices: [WINNING_INVOICE] });
    await services.updateSettings({ drawReminder: false });
    await waitFor(() => expect(notifier.scheduled.size).toBe(0));
  });

  it('follows the last of several quick changes', async () => {
    const { notifier, services } = await startApp();
    await Promise.all(
      [false, true, false, true].map((drawReminder) => services.updateSettings({ drawReminder })),
    );
    await services.reconcileReminders();
    expect(notifier.scheduled.size).toBe(6);
  });

  it('detects a revoked permission on foregrounding', async () => {
    const { notifier } = await startApp();
    notifier.permission = 'denied';
    changeAppState('active');
    await waitFor(() => expect(notifier.scheduled.size).toBe(0));
  });

  it('schedules a further draw on foregrounding after a draw', async () => {
    const { notifier } = await startApp();
    setClock('2027-01-26T12:00+08:00');
    changeAppState('active');
    await waitFor(() => expect(notifier.scheduled.has('draw:2027-11')).toBe(true));
  });

  it('keeps a due reminder that the system has not delivered yet', async () => {
    const { notifier, services } = await startApp();
    setClock('2027-01-25T09:20+08:00');
    await services.reconcileReminders();
    expect(notifier.scheduled.has(DRAW_ID)).toBe(true);
  });

  it('schedules only the reminders that are missing or changed', async () => {
    const { notifier, services } = await startApp();
    const scheduleSpy = jest.spyOn(notifier, 'schedule');
    notifier.scheduled.delete(DRAW_ID);
    await services.reconcileReminders();
    expect(scheduleSpy.mock.calls.map(([id]) => id)).toEqual([DRAW_ID]);
  });

  it('rewrites the reminders in a new language', async () => {
    const { notifier, services } = await startApp();
    await services.updateSettings({ language: 'th' });
    await waitFor(() =>
      expect(notifier.scheduled.get(DRAW_ID)?.text.body).toMatch(/\p{Script=Thai}/u),
    );
  });
});

describe('startReminderSync', () => {
  it('registers the background task', async () => {
    const { backgroundTask } = await startApp();
    expect(backgroundTask.isRegistered).toBe(true);
  });

  it('sets the quick actions again in a new language', async () => {
    const { quickActions, services } = await startApp();
    quickActions.actions = [];
    await services.updateSettings({ language: 'th' });
    expect(quickActions.actions).toEqual([
      { path: 'barcode', title: services.i18n.t('quickActions.barcode', { lng: 'th' }) },
      { path: 'scan', title: services.i18n.t('quickActions.scan', { lng: 'th' }) },
    ]);
  });
});

import type { Invoice } from '@/domain/invoice';
import { createTestApp, type TestApp } from '@test/createTestApp';
import { buildInvoice } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';
import { createSeededApp, publishPeriods } from '@test/seedRecords';

import { defineBackgroundRefresh } from './backgroundRefresh';

const DRAW_AFTERNOON = '2026-11-25T15:00+08:00';
const WINNING_INVOICE = buildInvoice({ number: 'AB12305017' });
const CLOUD_INVOICE = buildInvoice({ isCloudInvoice: true });

/** The server has published the draw, and the phone has not fetched it yet. */
async function createAppBeforeFetch(invoices: Invoice[]) {
  const app = await createSeededApp({ invoices, periods: [], now: DRAW_AFTERNOON });
  publishPeriods(app, [buildPeriod()]);
  return app;
}

function runTask({ adapters }: TestApp) {
  defineBackgroundRefresh(adapters);
  return adapters.backgroundTask.runTask();
}

async function runTaskAfterRestart({ adapters }: TestApp) {
  await runTask(await createTestApp({ adapters, now: null }));
}

describe('the background task', () => {
  it.each([
    ['a win', WINNING_INVOICE, { title: 'You won 1,000 TWD!' }],
    ['no win', buildInvoice(), { body: 'Your saved invoices did not win this time.' }],
    [
      'an unchecked cloud invoice',
      CLOUD_INVOICE,
      { body: expect.stringMatching(/^No regular prize/) },
    ],
  ])('fetches the numbers and posts the result of %s', async (_name, invoice, expectedText) => {
    const app = await createAppBeforeFetch([invoice]);
    await runTask(app);
    expect(app.adapters.notifier.delivered).toMatchObject([
      { ...expectedText, path: 'results/2026-09' },
    ]);
  });

  it('posts a result once, also across restarts', async () => {
    const app = await createAppBeforeFetch([WINNING_INVOICE]);
    await runTask(app);
    await runTask(app);
    await runTaskAfterRestart(app);
    expect(app.adapters.notifier.delivered).toHaveLength(1);
  });

  it('posts a result in the next run when posting failed', async () => {
    const app = await createAppBeforeFetch([WINNING_INVOICE]);
    jest.spyOn(app.adapters.notifier, 'post').mockRejectedValueOnce(new Error('post failed'));
    await expect(runTask(app)).rejects.toThrow('post failed');
    await runTaskAfterRestart(app);
    expect(app.adapters.notifier.delivered).toHaveLength(1);
  });

  it('posts a cloud prize that arrives after the regular result', async () => {
    const app = await createAppBeforeFetch([CLOUD_INVOICE]);
    await runTask(app);
    publishPeriods(app, [buildPeriod({ cloudPrizeVersion: '1' })]);
    app.server.setHandler('POST /cloud-prizes/lookup', () => ({
      body: {
        cloudPrizeVersion: '1',
        prizes: [{ amountTwd: 500, numbers: [CLOUD_INVOICE.number] }],
      },
    }));
    await runTask(app);
    expect(app.adapters.notifier.delivered.at(-1)?.title).toBe('You won 500 TWD!');
  });

  it('posts nothing for a win that the user saved after the draw', async () => {
    const app = await createSeededApp({ invoices: [buildInvoice()] });
    await runTask(app);
    await app.services.saveInvoice(WINNING_INVOICE);
    await runTask(app);
    expect(app.adapters.notifier.delivered).toEqual([]);
  });

  it('posts nothing without invoices', async () => {
    const app = await createAppBeforeFetch([]);
    await runTask(app);
    expect(app.adapters.notifier.delivered).toEqual([]);
  });

  it('posts nothing while draw reminders are off', async () => {
    const app = await createAppBeforeFetch([WINNING_INVOICE]);
    await app.services.updateSettings({ drawReminder: false });
    await runTask(app);
    expect(app.adapters.notifier.delivered).toEqual([]);
  });

  it('does not call post while the permission is denied', async () => {
    const app = await createAppBeforeFetch([WINNING_INVOICE]);
    app.adapters.notifier.permission = 'denied';
    const postSpy = jest.spyOn(app.adapters.notifier, 'post');
    await runTask(app);
    expect(postSpy).not.toHaveBeenCalled();
  });

  it('sends the pending requests of the account', async () => {
    const app = await createAppBeforeFetch([]);
    const sendSpy = jest.spyOn(app.services, 'sendPendingRequests');
    await runTask(app);
    expect(sendSpy).toHaveBeenCalledTimes(1);
  });

  it('runs the later steps when one fails', async () => {
    const app = await createAppBeforeFetch([WINNING_INVOICE]);
    jest.spyOn(app.services, 'checkCloudPrizes').mockRejectedValue(new Error('lookup failed'));
    const contentAlertSpy = jest.spyOn(app.services, 'postContentAlerts');
    await expect(runTask(app)).rejects.toThrow('lookup failed');
    expect(app.adapters.notifier.delivered).toHaveLength(1);
    expect(contentAlertSpy).toHaveBeenCalled();
    expect(app.adapters.notifier.scheduled.has('claim:2026-09')).toBe(true);
  });
});

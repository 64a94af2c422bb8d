import { waitFor } from '@testing-library/react-native';

import type { Invoice } from '@/domain/invoice';
import { changeAppState } from '@test/appState';
import type { TestApp } from '@test/createTestApp';
import { buildCarrier } from '@test/factories/carrier';
import { buildInvoice } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';
import { createSeededApp, publishPeriods } from '@test/seedRecords';

import { startCloudPrizeSync } from './cloudPrizeServices';
import { startRecordSync } from './recordServices';

const LOOKUP_ROUTE = 'POST /cloud-prizes/lookup';
const CARRIER = buildCarrier();
const INVOICE = buildInvoice({ number: 'LB90412386', isCloudInvoice: true });
const PRIZES = [{ amountTwd: 500, numbers: ['LB90400007', 'LB90412386'] }];

let app: TestApp;

function serveLists(cloudPrizeVersion: string, prizes = PRIZES) {
  publishPeriods(app, [buildPeriod({ cloudPrizeVersion })]);
  app.server.setHandler(LOOKUP_ROUTE, () => ({ body: { cloudPrizeVersion, prizes } }));
}

async function createApp(invoices: Invoice[], cloudPrizeVersion: string | null = 'v1') {
  const periods = [buildPeriod({ cloudPrizeVersion })];
  app = await createSeededApp({ carriers: [CARRIER], invoices, periods });
  serveLists('v1');
}

async function readResult(id = INVOICE.id) {
  return (await app.services.getInvoice(id))?.result;
}

function listLookupBodies() {
  return app.server.listRequests(LOOKUP_ROUTE).map(({ body }) => body as { prefixes: string[] });
}

test('a listed number wins, and another under its prefix does not', async () => {
  const otherInvoice = buildInvoice({ number: 'LB90412387', isCloudInvoice: true });
  await createApp([INVOICE, otherInvoice]);

  await app.services.checkCloudPrizes();

  expect(await readResult()).toMatchObject({ prize: 'cloud', amountTwd: 500 });
  expect(await readResult(otherInvoice.id)).toEqual({ status: 'notWon' });
});

test('sends only the prefixes of eligible cloud invoices', async () => {
  await createApp([
    INVOICE,
    buildInvoice({ number: 'AA11111111' }),
    buildInvoice({ number: 'BB22222222', isCloudInvoice: true, ineligibleReason: 'voided' }),
  ]);

  await app.services.checkCloudPrizes();

  expect(listLookupBodies()).toEqual([{ periodId: '2026-09', prefixes: ['LB904'] }]);
});

test('sends nothing until the lists are complete', async () => {
  await createApp([INVOICE], null);

  await app.services.checkCloudPrizes();

  expect(listLookupBodies()).toEqual([]);
});

test('concurrent and repeated checks look a number up once', async () => {
  await createApp([INVOICE]);

  await Promise.all([app.services.checkCloudPrizes(), app.services.checkCloudPrizes()]);

  expect(listLookupBodies()).toHaveLength(1);
});

test('splits the prefixes into lookups of at most 100', async () => {
  const numbers = Array.from({ length: 150 }, (_, index) => `AA${100 + index}00000`);
  await createApp(numbers.map((number) => buildInvoice({ number, isCloudInvoice: true })));

  await app.services.checkCloudPrizes();

  expect(listLookupBodies().map(({ prefixes }) => prefixes.length)).toEqual([100, 50]);
});

test.each([{ status: 503 }, { status: 404 }, { body: '<html>Sign in to Wi-Fi</html>' }])(
  'the response %j leaves the invoice unchecked',
  async (response) => {
    await createApp([INVOICE]);
    app.server.setHandler(LOOKUP_ROUTE, () => response);

    await app.services.checkCloudPrizes();

    expect(await readResult()).toEqual({ status: 'noRegularPrize' });
  },
);

test('a response of another version is discarded and refreshes the periods once', async () => {
  await createApp([INVOICE]);
  serveLists('v2');
  publishPeriods(app, [buildPeriod({ cloudPrizeVersion: 'v1' })]);
  app.server.requests.length = 0;

  await app.services.checkCloudPrizes();
  await app.services.checkCloudPrizes();

  expect(await readResult()).toEqual({ status: 'noRegularPrize' });
  expect(app.server.listRequests('GET /periods')).toHaveLength(1);
});

describe('with the sync started', () => {
  let stopFunctions: (() => void)[];

  beforeEach(async () => {
    await createApp([INVOICE]);
    await app.services.checkCloudPrizes();
    stopFunctions = [startRecordSync(app.services), startCloudPrizeSync(app.services)];
    await app.services.refreshPeriods();
  });

  afterEach(() => stopFunctions.forEach((stopSync) => stopSync()));

  test('a replaced list is checked again on foregrounding', async () => {
    serveLists('v2', []);

    changeAppState('active');

    await waitFor(async () => expect(await readResult()).toEqual({ status: 'notWon' }));
  });

  test('a typed invoice assigned to a carrier is checked', async () => {
    const input = buildInvoice({ number: 'LB90400007', carrierId: CARRIER.id });

    const { id } = await app.services.saveInvoice(input);

    await waitFor(async () => expect(await readResult(id)).toMatchObject({ amountTwd: 500 }));
  });
});

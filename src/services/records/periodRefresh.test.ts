import { setClock } from '@test/clock';
import { createTestApp } from '@test/createTestApp';
import { buildInvoice } from '@test/factories/invoice';
import { buildPeriod } from '@test/factories/period';
import { createSeededApp, publishPeriods } from '@test/seedRecords';

function respondWithEtag({ headers }) {
  return headers['if-none-match'] === '"v1"'
    ? { status: 304 }
    : { body: [buildPeriod()], headers: { etag: '"v1"' } };
}

test('a corrected draw changes the result of a stored invoice', async () => {
  const invoice = buildInvoice();
  const app = await createSeededApp({ invoices: [invoice] });
  publishPeriods(app, [buildPeriod({ grand: '12345678' })]);

  await app.services.refreshPeriods();

  expect(await app.services.getInvoice(invoice.id)).toMatchObject({ result: { prize: 'grand' } });
});

test('an unpublished draw makes its invoices pending again', async () => {
  const invoice = buildInvoice();
  const app = await createSeededApp({ invoices: [invoice] });
  publishPeriods(app, []);

  await app.services.refreshPeriods();

  expect(await app.services.getInvoice(invoice.id)).toMatchObject({
    result: { status: 'pending' },
  });
});

test('a 304 response keeps the periods and updates fetchedAt', async () => {
  const { services, server } = await createTestApp();
  server.setHandler('GET /periods', respondWithEtag);
  await services.refreshPeriods();
  setClock('2027-01-09T00:00:00.000Z');

  await services.refreshPeriods();

  expect(server.requests.at(-1).headers['if-none-match']).toBe('"v1"');
  expect(services.recordsStore.getState().periods).toEqual([
    buildPeriod({ fetchedAt: '2027-01-09T00:00:00.000Z' }),
  ]);
});

test('the ETag of a response that could not be stored is not sent', async () => {
  const { services, server, adapters } = await createTestApp();
  server.setHandler('GET /periods', respondWithEtag);
  adapters.sqlite.failingStatementPattern = /insert into "periods"/;
  await services.refreshPeriods();
  adapters.sqlite.failingStatementPattern = null;

  await services.refreshPeriods();

  expect(services.recordsStore.getState().periods).toHaveLength(1);
});

test.each([
  ['a 503', { status: 503 }],
  ['the HTML of a captive portal', { body: '<html>Sign in to Wi-Fi</html>' }],
  ['a 7-digit winning number', { body: [buildPeriod({ special: '1234567' })] }],
])('%s keeps the stored periods', async (_description, response) => {
  const { services, server } = await createSeededApp();
  const { periods } = services.recordsStore.getState();
  server.setHandler('GET /periods', () => response);

  await services.refreshPeriods();

  await services.reloadRecords();
  expect(services.recordsStore.getState()).toMatchObject({
    periods,
    periodRefreshStatus: 'failed',
  });
});

test('concurrent calls share one request', async () => {
  const { services, server } = await createTestApp();

  await Promise.all([services.refreshPeriods(), services.refreshPeriods()]);

  expect(server.listRequests('GET /periods')).toHaveLength(1);
});

test('a call made during a request receives a correction published meanwhile', async () => {
  const app = await createTestApp();
  let laterRefresh;
  app.server.setHandler('GET /periods', () => {
    publishPeriods(app, [buildPeriod({ grand: '12345678' })]);
    laterRefresh = app.services.refreshPeriods();
    return { body: [buildPeriod()] };
  });

  await app.services.refreshPeriods();
  await laterRefresh;

  expect(app.services.recordsStore.getState().periods).toMatchObject([{ grand: '12345678' }]);
});

import { getBackup } from '@/api/generated';
import { createBackedUpPhone, listCarrierCodes } from '@test/accountTestApp';
import { buildErrorResponse } from '@test/fakes/FakeAccountApi';

const REFRESH_ROUTE = 'POST /auth/session/refresh';

test('a public request carries the Bearer header only while signed in', async () => {
  const { api, server, services } = await createBackedUpPhone();

  await services.listIdentityProviders();
  await services.signOut();
  await services.listIdentityProviders();

  const requests = server.listRequests('GET /auth/providers');
  expect(requests.map(({ headers }) => headers.authorization)).toEqual([
    `Bearer ${api.sessions[0]?.accessToken}`,
    undefined,
  ]);
});

test('concurrent requests with an expired token share one refresh', async () => {
  const { api, server, services } = await createBackedUpPhone();
  server.requests.length = 0;
  api.expireAccessTokens();

  await Promise.all([1, 2, 3].map(() => getBackup({ client: services.apiClient })));

  expect(server.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('an upload is repeated with its body after a refresh', async () => {
  const phone = await createBackedUpPhone();
  await phone.addCarrier('/LOCAL01');
  const backup = phone.services.backUpNow();
  const sendResponse = await phone.holdRequest('PUT /backup');

  phone.api.expireAccessTokens();
  sendResponse();
  await backup;

  expect(listCarrierCodes(phone.api.findBackup()?.document)).toEqual(['/CLOUD01', '/LOCAL01']);
});

test('a request is repeated only once', async () => {
  const { server, services } = await createBackedUpPhone();
  server.requests.length = 0;
  server.setHandler('GET /backup', () => buildErrorResponse(401, 'token_not_valid'));

  await services.loadCloudCopy();

  expect(server.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('a refused refresh signs the user out and keeps the records', async () => {
  const phone = await createBackedUpPhone();
  phone.api.revokeSessions();

  await phone.services.backUpNow();

  expect(phone.getState()).toMatchObject({ account: null, signOutReason: 'sessionExpired' });
  expect(listCarrierCodes(await phone.readRecords())).toEqual(['/CLOUD01']);
});

test.each([
  ['an outage', buildErrorResponse(503, 'service_unavailable')],
  ["a proxy's 401", { status: 401, body: '<html></html>' }],
])('%s during a refresh keeps the session', async (_name, response) => {
  const phone = await createBackedUpPhone();
  phone.api.expireAccessTokens();
  phone.server.setHandler(REFRESH_ROUTE, () => response);

  await phone.services.backUpNow();

  expect(phone.getState().account).not.toBeNull();
});

test('a refresh that finishes after a sign-out leaves no tokens', async () => {
  const phone = await createBackedUpPhone();
  phone.api.expireAccessTokens();
  const backup = phone.services.backUpNow();
  const sendResponse = await phone.holdRequest(REFRESH_ROUTE);

  await phone.services.signOut();
  sendResponse();
  await backup;
  await phone.services.sendPendingRequests();

  expect(phone.getState()).toMatchObject({ account: null, failure: null, signOutReason: null });
  expect(phone.adapters.sessionStorage.value).toBeNull();
});

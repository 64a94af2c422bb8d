import { AxiosError } from 'axios';

import { createBackedUpPhone, createPhone, listCarrierCodes } from '@test/accountTestApp';
import { buildErrorResponse } from '@test/fakes/FakeAccountApi';

describe('sign-in', () => {
  test('survives a restart', async () => {
    const phone = await createBackedUpPhone();

    const restarted = await createPhone(phone.api, phone.adapters);

    expect(restarted.getState().account?.email).toBe('user@example.com');
    expect(await restarted.services.backUpNow()).toBe(true);
  });

  test.each(['cancelled', 'refused'] as const)(
    'that is %s leaves a guest with all data',
    async (status) => {
      const phone = await createPhone();
      await phone.addCarrier('/LOCAL01');
      phone.adapters.authBrowser.status = status;

      await phone.signIn();

      expect(phone.getState()).toMatchObject({ account: null, failure: { reason: status } });
      expect(listCarrierCodes(await phone.readRecords())).toEqual(['/LOCAL01']);
    },
  );

  test.each([
    ['a timeout', 'network', () => Promise.reject(new AxiosError('', AxiosError.ECONNABORTED))],
    ['a captive portal', 'network', () => ({ body: '<html></html>' })],
    ['a rate limit', 'rateLimited', () => buildErrorResponse(429, 'throttled')],
    ['an outage', 'server', () => buildErrorResponse(503, 'service_unavailable')],
  ])('after %s leaves a guest with the reason %s', async (_name, reason, handler) => {
    const phone = await createPhone();
    phone.server.setHandler('POST /auth/session', handler);

    await phone.signIn();

    expect(phone.getState()).toMatchObject({ account: null, failure: { reason } });
    expect(phone.adapters.sessionStorage.value).toBeNull();
  });
});

describe('sign-out', () => {
  test('revokes and deletes the tokens', async () => {
    const phone = await createBackedUpPhone();

    await phone.services.signOut();
    await new Promise(setImmediate);

    expect(phone.api.sessions).toMatchObject([{ isRevoked: true }]);
    expect(phone.adapters.sessionStorage.value).toBeNull();
  });

  test('keeps the records', async () => {
    const phone = await createBackedUpPhone();

    await phone.services.signOut();

    expect(listCarrierCodes(await phone.readRecords())).toEqual(['/CLOUD01']);
  });

  test('works offline and revokes the tokens on the next start', async () => {
    const phone = await createBackedUpPhone();
    phone.server.isReachable = false;
    await phone.services.signOut();
    await phone.services.sendPendingRequests();
    expect(phone.getStatus()).toBe('guest');

    phone.server.isReachable = true;
    await (await createPhone(phone.api, phone.adapters)).services.sendPendingRequests();

    expect(phone.api.sessions).toMatchObject([{ isRevoked: true }]);
  });
});

describe('the keychain', () => {
  test('is emptied when its tokens have outlived a reinstall', async () => {
    const { api, adapters } = await createBackedUpPhone();
    const reinstalled = await createPhone(api, { sessionStorage: adapters.sessionStorage });

    await reinstalled.services.sendPendingRequests();

    expect(reinstalled.getStatus()).toBe('guest');
    expect(adapters.sessionStorage.value).toBeNull();
  });

  test('without tokens ends the session of a transferred database', async () => {
    const { api, adapters } = await createBackedUpPhone();
    const newPhone = await createPhone(api, { sqlite: adapters.sqlite });

    await newPhone.services.sendPendingRequests();

    expect(newPhone.getState()).toMatchObject({ account: null, signOutReason: 'sessionExpired' });
  });

  test('keeps the session while it is locked', async () => {
    const { api, adapters } = await createBackedUpPhone();
    adapters.sessionStorage.isLocked = true;
    const { services } = await createPhone(api, adapters);

    await expect(services.sendPendingRequests()).rejects.toThrow('locked');
    await services.backUpNow();
    adapters.sessionStorage.isLocked = false;

    expect(await services.backUpNow()).toBe(true);
  });
});

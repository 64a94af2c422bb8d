import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { deviceAuthBrowser } from './deviceAuthBrowser';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));

jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      nodeCrypto.createHash('sha256').update(text).digest('base64'),
  };
});

/** Simulates a browser that returns to the app with `responseParameters` and the request's state. */
async function requestAuthorization(responseParameters: Record<string, string> | null) {
  let query: Record<string, string> = {};
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
    query = Object.fromEntries(new URL(url).searchParams);
    const response = new URLSearchParams({ state: String(query.state), ...responseParameters });
    return responseParameters
      ? { type: 'success', url: `${redirectUri}?${response}` }
      : { type: WebBrowserResultType.DISMISS };
  });
  const result = await deviceAuthBrowser.requestAuthorization({
    authorizationEndpoint: 'https://api.example.com/oauth/authorize',
    clientId: 'onglai-app',
    providerId: 'line',
  });
  return { query, result };
}

test('the request names the provider and the registered redirect URI', async () => {
  const { query } = await requestAuthorization({ code: 'code-1' });

  expect(query).toMatchObject({ provider: 'line', redirect_uri: 'onglai://sign-in' });
});

test('a grant carries the verifier of the S256 challenge', async () => {
  const { query, result } = await requestAuthorization({ code: 'code-1' });

  const codeVerifier = result.status === 'granted' ? result.grant.codeVerifier : '';
  expect(query).toMatchObject({
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
});

test.each([
  ['closing the browser', 'cancelled', null],
  ["the provider's cancel button", 'cancelled', { error: 'access_denied' }],
  ['a provider failure', 'refused', { error: 'server_error' }],
  ['a code for another state', 'refused', { code: 'code-1', state: 'other' }],
])('%s is reported as %s', async (_name, status, responseParameters) => {
  expect((await requestAuthorization(responseParameters)).result).toEqual({ status });
});

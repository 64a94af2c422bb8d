import type { AuthBrowser, AuthorizationResult } from '@/adapters/authBrowser/AuthBrowser';

/** Grants `email` as the authorization code, which `FakeAccountApi` exchanges for that user. */
export class FakeAuthBrowser implements AuthBrowser {
  email = 'user@example.com';
  status: AuthorizationResult['status'] = 'granted';

  async requestAuthorization(): Promise<AuthorizationResult> {
    const { email, status } = this;
    const grant = { code: email, codeVerifier: 'verifier', redirectUri: 'onglai://sign-in' };
    return status === 'granted' ? { status, grant } : { status };
  }
}

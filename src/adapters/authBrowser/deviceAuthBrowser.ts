import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { LINK_PREFIX } from '@/constants';

import type { AuthBrowser } from './AuthBrowser';

export const deviceAuthBrowser: AuthBrowser = {
  async requestAuthorization({ authorizationEndpoint, clientId, providerId }) {
    const redirectUri = makeRedirectUri({ native: `${LINK_PREFIX}sign-in` });
    const request = new AuthRequest({
      clientId,
      redirectUri,
      extraParams: { provider: providerId },
    });
    const result = await request.promptAsync({ authorizationEndpoint });

    if (result.type !== 'success' && result.type !== 'error') {
      return { status: 'cancelled' };
    }
    const { code, error } = result.params;
    const { codeVerifier } = request;
    if (result.type === 'success' && code && codeVerifier) {
      return { status: 'granted', grant: { code, codeVerifier, redirectUri } };
    }
    return { status: error === 'access_denied' ? 'cancelled' : 'refused' };
  },
};

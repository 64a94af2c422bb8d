import type { AxiosError, AxiosInstance } from 'axios';

import { isUnauthorizedError } from './accountRequests';

export interface AccessTokenSource {
  /** Resolves to `null` for a guest. */
  getAccessToken(): Promise<string | null>;
  /** Resolves to a token newer than `staleToken`, or to `null` when the session has ended. */
  renewAccessToken(staleToken: string): Promise<string | null>;
}

/** Adds the Bearer header to every request without one, and retries a 401 once with a new token. */
export function installSessionInterceptors(axios: AxiosInstance, source: AccessTokenSource): void {
  const sentTokens = new WeakMap<object, string>();

  axios.interceptors.request.use(async (config) => {
    const token = config.headers.has('Authorization') ? null : await source.getAccessToken();
    if (token) {
      config.headers.set('Authorization', `Bearer ${token}`);
      sentTokens.set(config, token);
    }
    return config;
  });

  axios.interceptors.response.use(null, async (error: AxiosError) => {
    const { config } = error;
    const refusedToken = config && isUnauthorizedError(error) && sentTokens.get(config);
    const renewedToken = refusedToken && (await source.renewAccessToken(refusedToken));
    if (!config || !renewedToken) {
      throw error;
    }
    config.headers.set('Authorization', `Bearer ${renewedToken}`);
    return axios.request(config);
  });
}

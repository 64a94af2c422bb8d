import { type AxiosAdapter, create as createAxios } from 'axios';

import { API_TIMEOUT_MS, API_URL } from '@/constants';

import { type Client, createClient } from './generated/client';

export type ApiClient = Client;

export function createApiClient(httpTransport: AxiosAdapter): ApiClient {
  return createClient({
    axios: createAxios({ adapter: httpTransport, baseURL: API_URL, timeout: API_TIMEOUT_MS }),
    baseURL: API_URL,
    throwOnError: true,
  });
}

import { HttpStatusCode, isAxiosError } from 'axios';
import * as z from 'zod';

import type { AuthorizationGrant, AuthorizationRequest } from '@/adapters/authBrowser/AuthBrowser';
import { API_URL } from '@/constants';
import type { Language } from '@/domain/language';

import type { ApiClient } from './apiClient';
import { createSession, deleteAccount, revokeSession, type Session } from './generated';

const OAUTH_CLIENT_ID = 'onglai-app';

const oauthTokenSchema = z.object({ access_token: z.string() });

/** True only for the API's own 401. That of a captive portal or a proxy lacks the error code. */
export function isUnauthorizedError(error: unknown): boolean {
  const response = isAxiosError(error) ? error.response : undefined;
  return response?.status === HttpStatusCode.Unauthorized && Boolean(response.data?.code);
}

/** A captive portal answers 200 to any request, which must not count as a confirmation. */
function isNoContentStatus(status: number): boolean {
  return status === HttpStatusCode.NoContent;
}

export function buildAuthorizationRequest(providerId: string): AuthorizationRequest {
  const authorizationEndpoint = `${API_URL}/oauth/authorize`;
  return { authorizationEndpoint, clientId: OAUTH_CLIENT_ID, providerId };
}

/** Uses axios for the code exchange, because that of expo-auth-session has no timeout. */
export async function exchangeGrant(
  client: ApiClient,
  grant: AuthorizationGrant,
): Promise<Session> {
  const form = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: OAUTH_CLIENT_ID,
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  const { data } = await client.instance.post('/oauth/token', form.toString(), {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  });
  const response = await createSession({ client, auth: oauthTokenSchema.parse(data).access_token });
  return response.data;
}

export async function requestRevocation(client: ApiClient, refreshToken: string): Promise<void> {
  await revokeSession({ client, auth: refreshToken, validateStatus: isNoContentStatus });
}

export async function requestDeletion(
  client: ApiClient,
  refreshToken: string,
  query: { language: Language },
): Promise<void> {
  await deleteAccount({ client, auth: refreshToken, query, validateStatus: isNoContentStatus });
}

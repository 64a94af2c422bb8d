export interface AuthorizationRequest {
  authorizationEndpoint: string;
  clientId: string;
  providerId: string;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export type AuthorizationResult =
  { status: 'granted'; grant: AuthorizationGrant } | { status: 'cancelled' | 'refused' };

export interface AuthBrowser {
  /** Runs an authorization code request with PKCE in the system browser. */
  requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationResult>;
}

import { randomUUID } from 'node:crypto';

import type { Backup, BackupUploadRequest } from '@/api/generated';

import type { FakeRequest, FakeResponse, FakeServer } from './FakeServer';

interface DeviceSession {
  userId: string;
  email: string;
  accessToken: string;
  refreshToken: string;
  isRevoked: boolean;
}

type SessionHandler = (session: DeviceSession, request: FakeRequest) => FakeResponse;

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return { status, body: { code, detail: code, fields: {} } };
}

const UNAUTHORIZED = buildErrorResponse(401, 'session_revoked');

function getBearerToken({ headers }: FakeRequest) {
  return headers.authorization?.replace('Bearer ', '') ?? '';
}

/** The account and backup routes, with the backups in a map keyed by user. Phones can share one. */
export class FakeAccountApi {
  readonly backups = new Map<string, Backup>();
  readonly sessions: DeviceSession[] = [];
  readonly userIdsByEmail = new Map<string, string>();

  readonly handlers = {
    'GET /auth/providers': () => ({ body: [{ id: 'google', name: 'Google' }] }),

    'POST /oauth/token': ({ body }: FakeRequest) => ({
      body: { access_token: new URLSearchParams(String(body)).get('code') },
    }),

    'POST /auth/session': (request: FakeRequest) => {
      const email = getBearerToken(request);
      const userId = this.userIdsByEmail.get(email) ?? randomUUID();
      const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
      this.userIdsByEmail.set(email, userId);
      this.sessions.push({ userId, email, ...tokens, isRevoked: false });
      return { status: 201, body: { userId, email, ...tokens } };
    },

    'POST /auth/session/refresh': this.requireSession('refreshToken', (session) => {
      session.accessToken = randomUUID();
      return { body: session };
    }),

    'POST /auth/session/revoke': this.requireSession('refreshToken', (session) => {
      session.isRevoked = true;
      return { status: 204 };
    }),

    'DELETE /account': (request: FakeRequest) => {
      const session = this.sessions.find((item) => item.refreshToken === getBearerToken(request));
      if (session && this.userIdsByEmail.get(session.email) !== session.userId) {
        return { status: 204 };
      }
      if (!session || session.isRevoked) {
        return UNAUTHORIZED;
      }
      this.backups.delete(session.userId);
      this.userIdsByEmail.delete(session.email);
      this.sessions.forEach((item) => (item.isRevoked ||= item.userId === session.userId));
      return { status: 204 };
    },

    'GET /backup': this.requireSession('accessToken', ({ userId }) => {
      const backup = this.backups.get(userId);
      return backup ? { body: backup } : buildErrorResponse(404, 'not_found');
    }),

    'PUT /backup': this.requireSession('accessToken', ({ userId }, { body }) => {
      const { baseRevision, uploadId = null, document } = body as BackupUploadRequest;
      if (baseRevision !== (this.backups.get(userId)?.revision ?? 0)) {
        return buildErrorResponse(409, 'stale_revision');
      }
      const saved = { revision: baseRevision + 1, savedAt: new Date().toISOString() };
      this.backups.set(userId, { ...saved, uploadId, document });
      return { body: saved };
    }),
  };

  installHandlers(server: FakeServer) {
    Object.entries(this.handlers).forEach(([route, handler]) => server.setHandler(route, handler));
  }

  findBackup(email = 'user@example.com') {
    return this.backups.get(this.userIdsByEmail.get(email) ?? '');
  }

  expireAccessTokens() {
    this.sessions.forEach((session) => (session.accessToken = randomUUID()));
  }

  revokeSessions() {
    this.sessions.forEach((session) => (session.isRevoked = true));
  }

  private requireSession(tokenName: 'accessToken' | 'refreshToken', handler: SessionHandler) {
    return (request: FakeRequest): FakeResponse => {
      const session = this.sessions.find((item) => item[tokenName] === getBearerToken(request));
      return session && !session.isRevoked ? handler(session, request) : UNAUTHORIZED;
    };
  }
}

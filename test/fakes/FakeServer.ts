import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { API_URL } from '@/constants';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: unknown;
}

export interface FakeResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

type RequestHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(config.url ?? '', API_URL);
  const headerEntries = Object.entries(config.headers.toJSON());
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: { ...Object.fromEntries(url.searchParams), ...config.params },
    headers: Object.fromEntries(
      headerEntries.map(([name, value]) => [name.toLowerCase(), String(value)]),
    ),
    body:
      config.data && config.headers.has('Content-Type', /json/)
        ? JSON.parse(config.data)
        : config.data,
  };
}

/** An axios adapter that answers from handlers. A route without a handler is a network error. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  private readonly handlers = new Map<string, RequestHandler>();

  /** `route` is a method and a path, such as `GET /periods`. */
  setHandler(route: string, handler: RequestHandler) {
    this.handlers.set(route, handler);
  }

  listRequests(route: string) {
    return this.requests.filter(({ method, path }) => `${method} ${path}` === route);
  }

  readonly httpTransport: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    this.requests.push(request);
    const handler = this.handlers.get(`${request.method} ${request.path}`);
    if (!this.isReachable || !handler) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, body = '', headers = {} } = await handler(request);
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', data, headers, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}

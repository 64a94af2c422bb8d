import type { AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { fetchIfModified, type VersionedBody } from './fetchIfModified';

/** Resolves to `cached` after a 304, and otherwise to the response as parsed by `schema`. */
export async function revalidateBody<Body>(
  cached: VersionedBody<Body> | undefined,
  schema: ZodType<Body>,
  sendRequest: (headers: Record<string, string>) => Promise<AxiosResponse<unknown>>,
): Promise<VersionedBody<Body>> {
  const response = await fetchIfModified(cached?.etag ?? null, sendRequest);
  if (response) {
    return { data: schema.parse(response.data), etag: response.etag };
  }
  if (!cached) {
    throw new Error('Received status 304 for a request without If-None-Match');
  }
  return cached;
}

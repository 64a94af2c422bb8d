import { type AxiosResponse, HttpStatusCode, isAxiosError } from 'axios';

export interface VersionedBody<Body> {
  data: Body;
  etag: string | null;
}

/** Sends a conditional request. Resolves to `null` when the resource still matches `etag`. */
export async function fetchIfModified<Body>(
  etag: string | null,
  sendRequest: (headers: Record<string, string>) => Promise<AxiosResponse<Body>>,
): Promise<VersionedBody<Body> | null> {
  try {
    const response = await sendRequest(etag ? { 'If-None-Match': etag } : {});
    return { data: response.data, etag: response.headers.etag ?? null };
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === HttpStatusCode.NotModified) {
      return null;
    }
    throw error;
  }
}

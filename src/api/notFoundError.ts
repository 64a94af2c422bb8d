import { HttpStatusCode, isAxiosError } from 'axios';

/** True only for the API's own 404. That of a captive portal or a proxy lacks the error code. */
export function isNotFoundError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    error.response?.status === HttpStatusCode.NotFound &&
    error.response.data?.code === 'not_found'
  );
}

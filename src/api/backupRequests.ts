import { HttpStatusCode, isAxiosError } from 'axios';
import * as z from 'zod';

import type { ApiClient } from './apiClient';
import { type BackupRevision, type BackupUploadRequest, getBackup, saveBackup } from './generated';
import { zBackup } from './generated/zod.gen';
import { isNotFoundError } from './notFoundError';

/** A backup of several megabytes exceeds the default timeout on a slow connection. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** `parseBackupDocument` validates `document`, and tells a newer format from a malformed one. */
const downloadedBackupSchema = zBackup.extend({ document: z.unknown() });

export type DownloadedBackup = z.infer<typeof downloadedBackupSchema>;

/** Resolves to `null` when the account has no backup. */
export async function downloadBackup(
  client: ApiClient,
  signal: AbortSignal,
): Promise<DownloadedBackup | null> {
  try {
    const responseValidator = downloadedBackupSchema.parseAsync;
    const timeout = TRANSFER_TIMEOUT_MS;
    return (await getBackup({ client, signal, timeout, responseValidator })).data;
  } catch (error) {
    if (isNotFoundError(error)) {
      return null;
    }
    throw error;
  }
}

/** Resolves to `null` when `body.baseRevision` is stale. */
export async function uploadBackup(
  client: ApiClient,
  signal: AbortSignal,
  body: BackupUploadRequest,
): Promise<BackupRevision | null> {
  try {
    return (await saveBackup({ client, signal, timeout: TRANSFER_TIMEOUT_MS, body })).data;
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === HttpStatusCode.Conflict) {
      return null;
    }
    throw error;
  }
}

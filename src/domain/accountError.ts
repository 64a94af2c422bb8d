export type AccountFailureReason =
  | 'cancelled'
  | 'refused'
  | 'network'
  | 'server'
  | 'rateLimited'
  | 'tooLarge'
  | 'noBackup'
  | 'newerFormat'
  | 'malformed'
  | 'device';

/** An expected failure of a sign-in, a backup or a restore. */
export class AccountError extends Error {
  constructor(
    readonly reason: AccountFailureReason,
    options?: ErrorOptions,
  ) {
    super(`Account operation failed with reason "${reason}"`, options);
  }
}

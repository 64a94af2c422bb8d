/** Encrypted storage for one string: the serialized session tokens. */
export interface SessionStorage {
  /** Resolves to `null` when nothing is stored, and rejects while the storage is locked. */
  readSession(): Promise<string | null>;
  writeSession(value: string): Promise<void>;
  deleteSession(): Promise<void>;
}

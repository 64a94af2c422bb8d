import { eq } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { Executor } from './database';
import { keyValues } from './schema/keyValues';
import { parseStoredJson } from './storedJson';

/** Returns `null` when `key` is missing or its value does not satisfy `schema`. */
export async function readValue<Value>(
  executor: Executor,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const [row] = await executor.select().from(keyValues).where(eq(keyValues.key, key));
  return row ? parseStoredJson(row.json, schema) : null;
}

export async function writeValue(executor: Executor, key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  await executor
    .insert(keyValues)
    .values({ key, json })
    .onConflictDoUpdate({ target: keyValues.key, set: { json } });
}

export async function deleteValue(executor: Executor, key: string): Promise<void> {
  await executor.delete(keyValues).where(eq(keyValues.key, key));
}

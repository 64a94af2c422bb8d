import * as z from 'zod';

import type { Executor } from './database';
import { readValue, writeValue } from './keyValueRepository';

const REVISION_KEY = 'recordsRevision';
const revisionSchema = z.int();

/** Returns the count of committed writes to carriers, invoices and favorites. */
export async function readRevision(executor: Executor): Promise<number> {
  return (await readValue(executor, REVISION_KEY, revisionSchema)) ?? 0;
}

export async function incrementRevision(executor: Executor): Promise<number> {
  const revision = (await readRevision(executor)) + 1;
  await writeValue(executor, REVISION_KEY, revision);
  return revision;
}

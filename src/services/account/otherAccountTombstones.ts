import { readAccountState } from '@/db/accountStateRepository';
import type { Executor } from '@/db/database';
import { replaceTombstones } from '@/db/tombstoneRepository';
import { wasBackedUpToOtherAccount } from '@/domain/accountState';

/**
 * Call before the checkpoint moves to the signed-in account. The previous account's tombstones
 * would disclose its deleted keys, and would delete this account's records with the same keys.
 */
export async function deleteOtherAccountTombstones(executor: Executor): Promise<void> {
  if (wasBackedUpToOtherAccount(await readAccountState(executor))) {
    await replaceTombstones(executor, []);
  }
}

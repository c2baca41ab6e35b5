import type { Account } from '@wayword/contract/user';

import type { KeyValueStorage } from '../adapters';
import { ACCOUNT_KEY, decodeRecord, encodeRecord } from '../storage/record-storage';

/**
 * This record, not the tokens, says who is signed in: iOS keeps the keychain across a reinstall,
 * and the secure storage can fail to open.
 */
export function readStoredAccount(storage: KeyValueStorage): Account | null {
  return decodeRecord<Account>(storage.get(ACCOUNT_KEY)) ?? null;
}

export function writeStoredAccount(storage: KeyValueStorage, account: Account | null): void {
  if (account) storage.set(ACCOUNT_KEY, encodeRecord(account));
  else storage.remove(ACCOUNT_KEY);
}

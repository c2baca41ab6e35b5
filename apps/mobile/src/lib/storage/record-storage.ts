import type { KeyValueStorage } from '../adapters';

/** Increment when a stored shape changes, and convert the older versions in `decodeRecord`. */
const RECORD_VERSION = 1;

export const ACCOUNT_KEY = 'wayword/account';
export const DEVICE_PREFIX = 'wayword/device/';

type AccountCollection = 'ops' | 'photos' | 'drafts' | 'preferences';

/** Versioned JSON values under one key prefix, each written on its own. */
export interface RecordStorage<Value> {
  read(id: string): Value | undefined;
  readAll(): Value[];
  write(id: string, value: Value): void;
  remove(id: string): void;
}

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ version: RECORD_VERSION, value });
}

/** A record from a later release reads as absent and stays stored for that release. */
export function decodeRecord<Value>(text: string | undefined): Value | undefined {
  if (text === undefined) return undefined;
  const record = JSON.parse(text) as { version: number; value: Value };
  return record.version > RECORD_VERSION ? undefined : record.value;
}

export function getAccountPrefix(accountId: string, collection?: AccountCollection): string {
  return `wayword/accounts/${accountId}/${collection ? `${collection}/` : ''}`;
}

export function listKeysWithPrefix(storage: KeyValueStorage, prefix: string): string[] {
  return storage.listKeys().filter((key) => key.startsWith(prefix));
}

export function openRecords<Value>(storage: KeyValueStorage, prefix: string): RecordStorage<Value> {
  return {
    read: (id) => decodeRecord<Value>(storage.get(prefix + id)),
    readAll: () =>
      listKeysWithPrefix(storage, prefix)
        .map((key) => decodeRecord<Value>(storage.get(key)))
        .filter((value) => value !== undefined),
    write: (id, value) => storage.set(prefix + id, encodeRecord(value)),
    remove: (id) => storage.remove(prefix + id),
  };
}

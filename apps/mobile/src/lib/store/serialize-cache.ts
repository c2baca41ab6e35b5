import { isPlainObject } from '@reduxjs/toolkit';

/** The depth of one trip, one trip's saved posts and one query: `replica.trips[id]`. */
const ENTRY_DEPTH = 3;

const serializedEntries = new WeakMap<object, string>();

function serializeEntry(entry: object): string {
  const text = serializedEntries.get(entry) ?? JSON.stringify(entry);
  serializedEntries.set(entry, text);
  return text;
}

/** Equals `JSON.stringify(value)` for immutable state, but serializes only the changed entries. */
export function serializeCache(value: unknown, depth = 0): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (depth === ENTRY_DEPTH || !isPlainObject(value)) return serializeEntry(value);
  const members = Object.entries(value)
    .filter(([, member]) => member !== undefined)
    .map(([name, member]) => `${JSON.stringify(name)}:${serializeCache(member, depth + 1)}`);
  return `{${members.join(',')}}`;
}

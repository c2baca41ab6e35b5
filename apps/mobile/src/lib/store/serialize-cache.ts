import { isPlainObject } from '@reduxjs/toolkit';

/** The depth of one trip, one trip's saved posts and one query: `replica.trips[id]`. */
const ENTRY_DEPTH = 3;

const serializedEntries = new WeakMap<object, string>();

function serializeEntry(entry: object): string {
  const text = serializedEntries.get(entry) ?? JSON.stringify(entry);
  serializedEntries.set(entry, text);
  return text;
}

/** The JSON text of `value` in parts, so that its megabytes are joined only once. */
function listJsonParts(value: unknown, depth: number): string[] {
  if (typeof value !== 'object' || value === null) return [JSON.stringify(value)];
  if (depth === ENTRY_DEPTH || !isPlainObject(value)) return [serializeEntry(value)];
  const memberParts = Object.entries(value)
    .filter(([, member]) => member !== undefined)
    .flatMap(([name, member], index) => [
      `${index === 0 ? '' : ','}${JSON.stringify(name)}:`,
      ...listJsonParts(member, depth + 1),
    ]);
  return ['{', ...memberParts, '}'];
}

/** Equals `JSON.stringify(state)` for immutable state, but serializes only the changed entries. */
export function serializeCache(state: unknown): string {
  return listJsonParts(state, 0).join('');
}

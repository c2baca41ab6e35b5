import { idSchema, instantInputSchema } from '@wayword/contract/fields';
import { countLimits } from '@wayword/contract/limits';
import type { Page } from '@wayword/contract/page';
import * as z from 'zod';

import type { Keyset } from '../postgres/keyset';
import { createFieldError } from './domain-error';

const firstPageKeyset: Keyset = {
  createdAt: 'infinity',
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

const keysetSchema = z.tuple([instantInputSchema, idSchema]);

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Reverses `encodeCursor`. Throws `invalid_request` unless the value matches `schema`. */
export function decodeCursor<Value>(cursor: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'The cursor is not from this list.');
  }
}

/** Without a `cursor`, returns a bound above every row, so one statement serves all pages. */
export function decodeKeyset(cursor: string | undefined): Keyset {
  if (cursor === undefined) return firstPageKeyset;
  const [createdAt, id] = decodeCursor(cursor, keysetSchema);
  return { createdAt, id };
}

/** Builds a page from `rows`, which were read with `PAGE_QUERY_LIMIT`. */
export function buildPageWithCursor<Row, Item>(
  rows: Row[],
  mapRow: (row: Row) => Item,
  getCursorValue: (lastRow: Row) => unknown,
): Page<Item> {
  const pageRows = rows.slice(0, countLimits.pageItems);
  const lastRow = rows.length > pageRows.length ? pageRows.at(-1) : undefined;
  return {
    items: pageRows.map((row) => mapRow(row)),
    nextCursor: lastRow ? encodeCursor(getCursorValue(lastRow)) : null,
  };
}

/** `buildPageWithCursor` with the cursor that `decodeKeyset` reads. */
export function buildPage<Row extends Keyset, Item>(
  rows: Row[],
  mapRow: (row: Row) => Item,
): Page<Item> {
  return buildPageWithCursor(rows, mapRow, (lastRow) => [lastRow.createdAt, lastRow.id]);
}

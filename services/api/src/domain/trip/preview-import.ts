import type { ImportResult } from '@wayword/contract/place-import';

import { PlaceFileError } from '../../place-files/place-file-error';
import { readPlaceFile } from '../../place-files/read-place-file';
import type { Context } from '../context';
import { createFieldError } from '../domain-error';
import { consumeRateLimit } from '../rate-limit';
import { rateLimits } from '../rate-limit-table';

/** Stores nothing. The app adds the places that the user ticks as one batch of items. */
export async function previewImport(
  { database }: Context,
  userId: string,
  bytes: Buffer,
): Promise<ImportResult> {
  await consumeRateLimit(database, rateLimits.importsPerUser, userId);
  try {
    return readPlaceFile(bytes);
  } catch (error) {
    if (!(error instanceof PlaceFileError)) throw error;
    throw createFieldError('file', error.message, 'unreadable_file');
  }
}

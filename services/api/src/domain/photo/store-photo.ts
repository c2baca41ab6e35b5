import { randomBytes, randomUUID } from 'node:crypto';

import type { ErrorCode } from '@wayword/contract/error';
import { photoLimits } from '@wayword/contract/limits';
import type { Photo } from '@wayword/contract/photo';

import {
  encodePhoto,
  type EncodedPhoto,
  type PhotoRejection,
  type PhotoSource,
} from '../../media/photo-encoder';
import { buildObjectName, mapPhoto, photoSizes } from '../../media/photo-url';
import { clearMediaDeletions, scheduleMediaDeletion } from '../../postgres/photos/media-deletions';
import { findPhoto, insertPhoto, type OwnedPhoto } from '../../postgres/photos/photos';
import type { Context } from '../context';
import { createFieldError, createIdConflictError } from '../domain-error';

const UNFINISHED_UPLOAD_TIMEOUT_MINUTES = 10;

const errorsByRejection: Record<PhotoRejection, { code: ErrorCode; message: string }> = {
  unsupportedFormat: {
    code: 'unsupported_media_type',
    message: 'A photo must be a JPEG, PNG, WebP or AVIF file.',
  },
  tooManyPixels: {
    code: 'payload_too_large',
    message: `A photo can be at most ${photoLimits.inputPixels / 1_000_000} megapixels.`,
  },
  corrupt: {
    code: 'unreadable_file',
    message: 'This photo is damaged. Choose another JPEG, PNG, WebP or AVIF file.',
  },
  queueFull: {
    code: 'rate_limited',
    message: 'We’re busy with other photos. Try again in a moment.',
  },
};

async function encodeOrThrow(source: PhotoSource): Promise<EncodedPhoto> {
  const result = await encodePhoto(source);
  if (!('rejection' in result)) return result;
  const { code, message } = errorsByRejection[result.rejection];
  throw createFieldError('file', message, code);
}

/** Returns the photo that holds `id` afterwards, which a concurrent upload may have inserted. */
async function createPhoto(
  { database, mediaStore }: Context,
  ownerId: string,
  source: PhotoSource,
  id: string,
): Promise<OwnedPhoto | undefined> {
  const { copies, width, height } = await encodeOrThrow(source);
  const storageKey = randomBytes(16).toString('hex');
  const photo = { id, ownerId, storageKey, width, height };

  await scheduleMediaDeletion(database, storageKey, UNFINISHED_UPLOAD_TIMEOUT_MINUTES);
  await Promise.all(
    photoSizes.map((size) => mediaStore.putObject(buildObjectName(storageKey, size), copies[size])),
  );
  return database.transaction(async (transaction) => {
    if (!(await insertPhoto(transaction, photo))) return findPhoto(transaction, id);
    await clearMediaDeletions(transaction, [storageKey]);
    return photo;
  });
}

/**
 * Re-encodes `source` and stores it under a random key. A photo's row never exists without its
 * bytes, and bytes without a row are always scheduled for deletion. Repeating `id` stores nothing.
 */
export async function storePhoto(
  context: Context,
  ownerId: string,
  source: PhotoSource,
  id: string = randomUUID(),
): Promise<Photo> {
  const photo =
    (await findPhoto(context.database, id)) ?? (await createPhoto(context, ownerId, source, id));
  if (photo?.ownerId !== ownerId) throw createIdConflictError();
  return mapPhoto(context.settings.publicUrl, photo);
}

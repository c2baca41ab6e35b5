import type { Photo } from '@wayword/contract/photo';

import { createLocalError, createRefusal } from '../api/api-error';
import type { ImageFile } from '../device/image-size';
import type { Services } from '../runtime/services';
import { requireAccount } from '../session/session-slice';
import {
  getAccountPrefix,
  listKeysWithPrefix,
  openRecords,
  type RecordStorage,
} from '../storage/record-storage';
import { createLocalPhotoUrl } from './local-photo-url';

const UNUSED_PHOTO_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** The record outlives the file, so a form that still holds the local URL shows `uploadedUrl`. */
type LocalPhoto = { photo: Photo; storedAt: number; hasFile: boolean; uploadedUrl?: string };

export function openLocalPhotos(
  { adapters, store }: Services,
  accountId: string = requireAccount(store.getState()).id,
): RecordStorage<LocalPhoto> {
  return openRecords(adapters.keyValueStorage, getAccountPrefix(accountId, 'photos'));
}

/** Keeps a copy of `file` on the device. It is uploaded when a post or the profile uses its id. */
export async function storePhoto(services: Services, file: ImageFile): Promise<Photo> {
  const { clock, createId, photoFiles } = services.adapters;
  const records = openLocalPhotos(services);
  const id = createId();
  const url = createLocalPhotoUrl(id);
  const photo = { id, storageKey: '', url, cardUrl: url, width: file.width, height: file.height };
  try {
    records.write(id, { photo, storedAt: clock.getTime(), hasFile: true });
    await photoFiles.save(id, file.uri);
  } catch {
    throw createLocalError('storage_failed');
  }
  return photo;
}

/** Does nothing for a photo that the server has already attached to a post or profile. */
export async function uploadLocalPhoto(services: Services, photoId: string): Promise<void> {
  const records = openLocalPhotos(services);
  if (!records.read(photoId)?.hasFile) return;
  const file = await services.adapters.photoFiles.read(photoId);
  // Opened again, because another account may have signed in while the file was read.
  const record = openLocalPhotos(services).read(photoId);
  if (!file || !record) throw createRefusal('not_found', 'This photo is no longer on this device.');

  const body = new FormData();
  body.append('id', photoId);
  body.append('file', file);
  const { url } = await services.callApi('uploadPhoto', { body });
  records.write(photoId, { ...record, uploadedUrl: url });
}

/** Deletes the files of photos that the server has attached to a post or profile. */
export async function removeLocalPhotos(services: Services, photoIds: string[]): Promise<void> {
  const { photoFiles } = services.adapters;
  const records = openLocalPhotos(services);
  const localPhotos = photoIds
    .flatMap((id) => records.read(id) ?? [])
    .filter(({ hasFile }) => hasFile);
  for (const record of localPhotos) records.write(record.photo.id, { ...record, hasFile: false });
  // `removeUnusedPhotos` deletes a file that is left behind.
  await Promise.allSettled(localPhotos.map(({ photo }) => photoFiles.remove(photo.id)));
}

/** Deletes old photos whose id appears in no stored op or draft. */
export async function removeUnusedPhotos(services: Services): Promise<void> {
  const { clock, keyValueStorage, photoFiles } = services.adapters;
  const accountId = requireAccount(services.store.getState()).id;
  const records = openLocalPhotos(services);
  const expiredPhotos = records
    .readAll()
    .filter(({ storedAt }) => clock.getTime() - storedAt > UNUSED_PHOTO_LIFETIME_MS);
  if (expiredPhotos.length === 0) return;

  const storedText = (['ops', 'drafts'] as const)
    .flatMap((name) => listKeysWithPrefix(keyValueStorage, getAccountPrefix(accountId, name)))
    .map((key) => keyValueStorage.get(key))
    .join();
  for (const { photo } of expiredPhotos) {
    if (storedText.includes(photo.id)) continue;
    await photoFiles.remove(photo.id);
    records.remove(photo.id);
  }
}

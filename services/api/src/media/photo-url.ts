import type { Photo } from '@wayword/contract/photo';

export const photoSizes = ['full', 'card'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export type StoredPhoto = Pick<Photo, 'id' | 'storageKey' | 'width' | 'height'>;

/** The name of one copy of a photo, both in the media store and under /media/. */
export function buildObjectName(storageKey: string, size: PhotoSize): string {
  return size === 'card' ? `${storageKey}-card.jpg` : `${storageKey}.jpg`;
}

export function isObjectName(name: string): boolean {
  return /^[0-9a-f]{32}(-card)?\.jpg$/.test(name);
}

export function buildPhotoUrl(publicUrl: string, storageKey: string, size: PhotoSize): string {
  return `${publicUrl}/media/${buildObjectName(storageKey, size)}`;
}

export function mapPhoto(publicUrl: string, { id, storageKey, width, height }: StoredPhoto): Photo {
  return {
    id,
    storageKey,
    url: buildPhotoUrl(publicUrl, storageKey, 'full'),
    cardUrl: buildPhotoUrl(publicUrl, storageKey, 'card'),
    width,
    height,
  };
}

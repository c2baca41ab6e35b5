const LOCAL_PHOTO_SCHEME = 'local-photo:';

/** Names a photo that exists only on this device. Unlike a file or object URL, it can be stored. */
export function createLocalPhotoUrl(photoId: string): string {
  return LOCAL_PHOTO_SCHEME + photoId;
}

export function parseLocalPhotoId(url: string): string | undefined {
  return url.startsWith(LOCAL_PHOTO_SCHEME) ? url.slice(LOCAL_PHOTO_SCHEME.length) : undefined;
}

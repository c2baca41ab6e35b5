import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../adapters';

/** Files are addressed by name, because iOS moves the documents directory on each update. */
export function createPhotoFiles(): PhotoFiles {
  const directory = new Directory(Paths.document, 'queued-photos');
  const getFile = (photoId: string): File => new File(directory, `${photoId}.jpg`);

  function findFile(photoId: string): File | undefined {
    const file = getFile(photoId);
    return file.exists ? file : undefined;
  }

  return {
    async save(photoId, sourceUri) {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(getFile(photoId));
    },
    read: async (photoId) => findFile(photoId),
    findUri: async (photoId) => findFile(photoId)?.uri,
    remove: async (photoId) => findFile(photoId)?.delete(),
  };
}

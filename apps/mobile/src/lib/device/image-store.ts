import { Directory, File, Paths } from 'expo-file-system';

import type { ImageStore } from '../adapters';

/** An image's URL path contains its random storage key, so it is unique. */
function getFileName(url: string): string {
  return new URL(url).pathname.replace(/[^\w.-]/g, '_');
}

/** Uses the documents directory, which the system does not purge when space is low. */
export function createImageStore(): ImageStore {
  const directory = new Directory(Paths.document, 'trip-images');
  directory.create({ idempotent: true });
  const files = new Map<string, File>();
  for (const entry of directory.list()) {
    if (entry instanceof File) files.set(entry.name, entry);
  }

  return {
    async download(url) {
      const fileName = getFileName(url);
      const storedFile = files.get(fileName);
      if (storedFile) return storedFile.size;

      // Android leaves a partial file after a failed download, so only a whole one is moved in.
      const temporaryFile = new File(Paths.cache, fileName);
      await File.downloadFileAsync(url, temporaryFile, { idempotent: true });
      const file = new File(directory, fileName);
      await temporaryFile.move(file);
      files.set(fileName, file);
      return file.size;
    },
    resolveUri: (url) => files.get(getFileName(url))?.uri ?? url,
    async removeAllExcept(urls) {
      const retainedNames = new Set(urls.map(getFileName));
      for (const [fileName, file] of files) {
        if (retainedNames.has(fileName)) continue;
        file.delete();
        files.delete(fileName);
      }
    },
  };
}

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
  const getFile = (url: string): File => new File(directory, getFileName(url));

  return {
    async download(url) {
      const file = getFile(url);
      if (file.exists) return file.size;

      // Android leaves a partial file after a failed download, so only a whole one is moved in.
      const temporaryFile = new File(Paths.cache, file.name);
      await File.downloadFileAsync(url, temporaryFile, { idempotent: true });
      await temporaryFile.move(file);
      return file.size;
    },
    resolveUri(url) {
      const file = getFile(url);
      return file.exists ? file.uri : url;
    },
    async removeAllExcept(urls) {
      const retainedNames = new Set(urls.map(getFileName));
      for (const entry of directory.list()) {
        if (!retainedNames.has(entry.name)) entry.delete();
      }
    },
  };
}

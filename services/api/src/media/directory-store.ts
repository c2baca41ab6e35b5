import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { throwStorageUnavailable, type MediaStore } from './media-store';

/** Stores objects under `directory`, in subdirectories named by their first two characters. */
export function createDirectoryStore(directory: string): MediaStore {
  function buildPath(name: string): string {
    return join(directory, name.slice(0, 2), name);
  }

  return {
    async putObject(name, bytes) {
      const path = buildPath(name);
      await mkdir(dirname(path), { recursive: true }).catch(throwStorageUnavailable);
      await writeFile(path, bytes, { flush: true }).catch(throwStorageUnavailable);
    },
    getObject: (name) =>
      readFile(buildPath(name)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? undefined : throwStorageUnavailable(error),
      ),
    deleteObject: (name) => rm(buildPath(name), { force: true }).catch(throwStorageUnavailable),
    async checkAvailability() {
      await mkdir(directory, { recursive: true }).catch(throwStorageUnavailable);
      await access(directory, constants.W_OK).catch(throwStorageUnavailable);
    },
  };
}

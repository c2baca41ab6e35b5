import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { ServiceUnavailableError } from '../service-unavailable-error';
import type { MediaStore } from './media-store';

function throwUnavailable(cause: unknown): never {
  throw new ServiceUnavailableError('storage', cause);
}

/** Stores objects under `directory`, in subdirectories named by their first two characters. */
export function createDirectoryStore(directory: string): MediaStore {
  function buildPath(name: string): string {
    return join(directory, name.slice(0, 2), name);
  }

  return {
    async putObject(name, bytes) {
      const path = buildPath(name);
      await mkdir(dirname(path), { recursive: true }).catch(throwUnavailable);
      await writeFile(path, bytes, { flush: true }).catch(throwUnavailable);
    },
    getObject: (name) =>
      readFile(buildPath(name)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? undefined : throwUnavailable(error),
      ),
    deleteObject: (name) => rm(buildPath(name), { force: true }).catch(throwUnavailable),
    async checkAvailability() {
      await mkdir(directory, { recursive: true }).catch(throwUnavailable);
      await access(directory, constants.W_OK).catch(throwUnavailable);
    },
  };
}

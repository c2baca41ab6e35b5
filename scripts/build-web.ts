import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { addFontPreloads } from './add-font-preloads';
import { writeServiceWorker } from './write-service-worker';
import { writeWebManifest } from './write-web-manifest';

const APP_DIRECTORY = 'apps/mobile';
const OUTPUT_DIRECTORY = `${APP_DIRECTORY}/dist`;
const COMPRESSIBLE_FILE = /\.(html|js|css|json|webmanifest|svg|ttf)$/;

function exportWebApp(): void {
  execFileSync('expo', ['export', '--platform', 'web'], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
    // Without an API URL, the web app calls the origin that serves it.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
  });
}

/** Writes the `.br` and `.gz` files that the server sends in place of the file at `path`. */
async function compressFile(path: string): Promise<void> {
  const contents = await readFile(path);
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(contents, brotliOptions));
  await writeFile(`${path}.gz`, await promisify(gzip)(contents, { level: 9 }));
}

exportWebApp();
await addFontPreloads(OUTPUT_DIRECTORY);
await writeWebManifest(OUTPUT_DIRECTORY);
await writeServiceWorker(OUTPUT_DIRECTORY);

const paths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  paths
    .filter((path) => COMPRESSIBLE_FILE.test(path))
    .map((path) => compressFile(join(OUTPUT_DIRECTORY, path))),
);

import { cp, readdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { build, type Metafile } from 'esbuild';

import manifest from '../services/api/package.json' with { type: 'json' };

const SOURCE_DIRECTORY = 'services/api/src';

/** Modules read these through `import.meta.url`, so they are copied next to the bundle. */
const resourceDirectoryNames = ['migrations', 'templates'];

/** Bundles the server and its workspace packages. Its npm dependencies stay external. */
export async function bundleServer(outputDirectory: string): Promise<Metafile> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: {
      main: `${SOURCE_DIRECTORY}/main.ts`,
      operator: `${SOURCE_DIRECTORY}/operator/main.ts`,
    },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    metafile: true,
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@wayword/')),
  });

  for (const path of await readdir(SOURCE_DIRECTORY, { recursive: true })) {
    if (!resourceDirectoryNames.includes(basename(path))) continue;
    await cp(join(SOURCE_DIRECTORY, path), join(outputDirectory, basename(path)), {
      recursive: true,
    });
  }
  return metafile;
}

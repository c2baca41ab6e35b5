import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The fonts of the app's first screen. */
const STARTUP_FONT = /PlusJakartaSans_\w+\.\w+\.ttf$/;

/** Lets a browser download the fonts beside the script, instead of after running it. */
export async function addFontPreloads(outputDirectory: string): Promise<void> {
  const paths = await readdir(outputDirectory, { recursive: true });
  const links = paths
    .filter((path) => STARTUP_FONT.test(path))
    .map((path) => `<link rel="preload" as="font" href="/app/${path}" crossorigin>`);
  const pagePath = join(outputDirectory, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, page.replace('</head>', `${links.join('')}</head>`));
}

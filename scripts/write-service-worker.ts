import { join } from 'node:path';

import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** A global of the service worker, into which Workbox copies the handler below. */
declare const caches: { match(request: Request, options: object): Promise<Response | undefined> };

/** Lets the web app start offline, and serves the trip pictures that the app has stored. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}'],
    // The default ignores node_modules, which is part of the exported fonts' paths.
    globIgnores: [],
    // These names contain a content hash, so the browser's HTTP cache can supply them.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    navigateFallback: 'index.html',
    // No `skipWaiting`: an open tab keeps the release whose code it may still load.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    runtimeCaching: [
      {
        urlPattern: /^https?:\/\/[^/]+\/media\//,
        // Only the app adds pictures to Cache Storage, so that it can bound their total size.
        handler: async ({ request }) =>
          (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
      },
    ],
  });
  // A file that was left out would break an offline start.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

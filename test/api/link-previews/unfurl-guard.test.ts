import { gzipSync } from 'node:zlib';

import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createGuardedFetcher } from '../../../services/api/src/unfurl/guarded-fetcher';
import { readLink } from '../../../services/api/src/unfurl/read-link';
import { startPageServer } from '../../support/page-server';

const strictFetcher = createGuardedFetcher([]);
const loopbackFetcher = createGuardedFetcher(['127.0.0.1/32']);
const TITLED_PAGE = '<title>Menu</title>';
let publicSite, privateSite;

beforeEach(async () => {
  [publicSite, privateSite] = await Promise.all([startPageServer(), startPageServer()]);
});

afterEach(() => Promise.all([publicSite.stop(), privateSite.stop()]));

/** Both sites are on loopback, so `publicUrl` alone is exempt from the default policy. */
function readPublicLink(publicUrl) {
  const fetchUrl = (url, options) =>
    (url === publicUrl ? loopbackFetcher : strictFetcher).fetchUrl(url, options);
  return readLink({ fetchUrl }, publicUrl);
}

describe('a private address', () => {
  test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'is never connected to as %s',
    async (host) => {
      const url = privateSite.addPage(TITLED_PAGE).replace('127.0.0.1', host);
      await expect(readLink(strictFetcher, url)).rejects.toThrow('Refused to connect');
      expect(privateSite.getConnectionCount()).toBe(0);
    },
  );

  test('is never connected to after a redirect', async () => {
    const url = publicSite.addRedirect(privateSite.addPage(TITLED_PAGE));
    await expect(readPublicLink(url)).rejects.toThrow('Refused to connect');
    expect(privateSite.getConnectionCount()).toBe(0);
  });

  test('is never connected to for a page’s picture', async () => {
    const imageTag = `<meta property="og:image" content="${privateSite.addPage('')}">`;
    const content = await readPublicLink(publicSite.addPage(TITLED_PAGE + imageTag));
    expect(content).toMatchObject({ title: 'Menu', imageBytes: null });
    expect(privateSite.getConnectionCount()).toBe(0);
  });

  test('is fetched by name once its network is allowed', async () => {
    const url = privateSite.addPage(TITLED_PAGE).replace('127.0.0.1', 'localhost');
    expect((await readLink(loopbackFetcher, url)).title).toBe('Menu');
  });
});

test('a redirect to another scheme is refused', async () => {
  const url = publicSite.addRedirect(`data:text/html,${TITLED_PAGE}`);
  await expect(readLink(loopbackFetcher, url)).rejects.toMatchObject({ isTransient: false });
});

test('a redirect loop is refused', async () => {
  const url = publicSite.addHandler((request, response) =>
    response.writeHead(302, { location: request.url }).end(),
  );
  await expect(readLink(loopbackFetcher, url)).rejects.toMatchObject({ isTransient: false });
});

test('a page that never finishes times out', async () => {
  const url = publicSite.addHandler((_request, response) => response.write('<html>'));
  await expect(readLink(loopbackFetcher, url, 20)).rejects.toMatchObject({ isTransient: true });
});

test('reading stops at the size limit without waiting for the end', async () => {
  const url = publicSite.addHandler((_request, response) =>
    response.write(TITLED_PAGE.padEnd(2_000_000)),
  );
  expect((await readLink(loopbackFetcher, url)).title).toBe('Menu');
});

test('the size limit applies to the decompressed body', async () => {
  const url = publicSite.addResponse(
    200,
    { 'content-encoding': 'gzip' },
    gzipSync(Buffer.alloc(5_000_000)),
  );
  const options = { accept: '*/*', maxBytes: 100_000, signal: new AbortController().signal };
  expect((await loopbackFetcher.fetchUrl(url, options)).body.length).toBe(100_000);
});

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { rateLimits } from '../../../services/api/src/domain/rate-limit-table';
import { startPageServer } from '../../support/page-server';
import { createImage } from '../../support/photos';
import { setUpTestServer } from '../../support/test-server';

const MAP_LINK =
  'https://www.google.com/maps/place/Casa+Azul/@41.20,-8.70,12z/data=!8m2!3d41.1456!4d-8.6109';
const RAMEN_IN_SHIFT_JIS = '\x83\x89\x81\x5b\x83\x81\x83\x93';
const server = setUpTestServer({ environment: { UNFURL_ALLOWED_NETWORKS: '127.0.0.1/32' } });
let user, site;

beforeAll(async () => {
  [user, site] = await Promise.all([server.createUser(), startPageServer()]);
});

afterAll(() => site.stop());

function unfurlLink(url) {
  return user.call('unfurlLink', { body: { url } });
}

describe('the title', () => {
  test.each([
    ['decodes entities and spaces', '<title>\n Fish &amp;\n chips </title>', 'Fish & chips'],
    ['prefers og:title', '<title>Site</title><meta property="og:title" content="Menu">', 'Menu'],
    [
      'skips an empty og:title',
      '<meta property="og:title" content=" "><title>Menu</title>',
      'Menu',
    ],
    ['skips an icon’s title', '<svg><title>Logo</title></svg><title>Menu</title>', 'Menu'],
    ['is found 400 KB in', `<script>${' '.repeat(400_000)}</script><title>Menu</title>`, 'Menu'],
    ['is UTF-8 by default', '<title>Pastéis</title>', 'Pastéis'],
    ['is cut at its limit', `<title>${'a'.repeat(200)}</title>`, `${'a'.repeat(119)}…`],
    ['survives endless nesting', `<title>Menu</title>${'<b>'.repeat(300_000)}`, 'Menu'],
    ['is never a bot check’s', '<title>Just a moment...</title>', null],
  ])('%s', async (_behaviour, html, expected) => {
    expect((await unfurlLink(site.addPage(html))).title).toBe(expected);
  });

  test.each([
    ['text/html; charset=Shift_JIS', `<title>${RAMEN_IN_SHIFT_JIS}</title>`, 'ラーメン'],
    ['text/html', `<meta charset="shift_jis"><title>${RAMEN_IN_SHIFT_JIS}</title>`, 'ラーメン'],
    [
      'text/html',
      '<title>Caf\xe9</title><meta http-equiv="Content-Type" content="text/html; charset=ISO-8859-1">',
      'Café',
    ],
  ])(
    'is read in the encoding that the page declares (%#)',
    async (contentType, bytes, expected) => {
      const url = site.addPage(Buffer.from(bytes, 'latin1'), contentType);
      expect((await unfurlLink(url)).title).toBe(expected);
    },
  );
});

describe('the picture', () => {
  function addPageWithPicture(bytes) {
    const { pathname } = new URL(site.addPage(bytes, 'image/png'));
    return site.addPage(`<title>Menu</title><meta property="og:image" content="${pathname}">`);
  }

  test('is served as our own JPEG', async () => {
    const { imageUrl } = await unfurlLink(addPageWithPicture(await createImage().png().toBuffer()));
    expect(imageUrl).toContain(`${server.url}/media/`);
    const bytes = await (await fetch(imageUrl)).arrayBuffer();
    expect((await sharp(bytes).metadata()).format).toBe('jpeg');
  });

  test('is left out when it is not an image', async () => {
    expect(await unfurlLink(addPageWithPicture('<svg/>'))).toMatchObject({
      title: 'Menu',
      imageUrl: null,
    });
  });
});

test('a map link gives its name and pin without being fetched', async () => {
  expect(await unfurlLink(MAP_LINK)).toMatchObject({
    title: 'Casa Azul',
    lat: 41.1456,
    lng: -8.6109,
  });
});

test('a page that answers 403 is an error, not a title', async () => {
  const url = site.addResponse(403, {}, '<title>Just a moment…</title>');
  expect((await user.request('unfurlLink', { body: { url } })).body.code).toBe('unfurl_failed');
});

test('previews past the rate limit are refused', async () => {
  const busyUser = await server.createUser();
  const replies = await Promise.all(
    Array.from({ length: rateLimits.linkPreviewsPerUser.maxCount + 1 }, () =>
      busyUser.request('unfurlLink', { body: { url: MAP_LINK } }),
    ),
  );
  expect(replies.filter((reply) => reply.status === 429)).toHaveLength(1);
});

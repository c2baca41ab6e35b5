import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';

import { byteLimits } from '@wayword/contract/limits';
import sharp from 'sharp';
import { afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { buildPhotoForm, createImage, uploadPhoto } from '../../support/photos';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await server.createUser();
});

async function downloadImage(url) {
  return sharp(await (await fetch(url)).arrayBuffer());
}

function sendUpload(bytes, id = undefined, user = owner) {
  return user.request('uploadPhoto', { body: buildPhotoForm(bytes, id) });
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

test.each(['jpeg', 'png', 'webp', 'avif'])('a %s file is served as a JPEG', async (format) => {
  const photo = await uploadPhoto(owner, await createImage().toFormat(format).toBuffer());
  const metadata = await (await downloadImage(photo.url)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

test('a 4000×3000 JPEG with orientation 6 is stored upright, with a card copy', async () => {
  const bytes = await createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const photo = await uploadPhoto(owner, bytes);
  const [full, card] = await Promise.all([photo.url, photo.cardUrl].map(downloadImage));
  expect(photo).toMatchObject({ width: 1536, height: 2048 });
  expect(await full.metadata()).toMatchObject({ width: 1536, height: 2048 });
  expect(await card.metadata()).toMatchObject({ width: 600, height: 800 });
});

test('no served copy of an avatar has its GPS position', async () => {
  const gps = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
  const bytes = await createImage(800, 600).withExif({ IFD3: gps }).jpeg().toBuffer();
  expect(await sharp(bytes).metadata()).toHaveProperty('exif');
  const photo = await uploadPhoto(owner, bytes);
  const { avatarUrl } = await owner.call('updateAccount', { body: { avatarPhotoId: photo.id } });
  for (const url of [photo.url, photo.cardUrl, avatarUrl]) {
    expect(await (await downloadImage(url)).metadata()).not.toHaveProperty('exif');
  }
});

test('transparency becomes white', async () => {
  const photo = await uploadPhoto(owner, await createImage().ensureAlpha(0).png().toBuffer());
  const pixels = await (await downloadImage(photo.url)).raw().toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['text', () => Buffer.from('not a picture')],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => createImage().gif().toBuffer()],
  ['a TIFF', () => createImage().tiff().toBuffer()],
])('%s named photo.jpg is refused with the accepted formats', async (_name, createBytes) => {
  const reply = await sendUpload(await createBytes());
  expect(reply.status).toBe(415);
  expect(reply.body.message).toContain('JPEG, PNG, WebP or AVIF');
});

test('a truncated JPEG is refused as damaged', async () => {
  const bytes = await createImage(800, 600).jpeg().toBuffer();
  expect((await sendUpload(bytes.subarray(0, bytes.length / 2))).body.code).toBe('unreadable_file');
});

test('a file of exactly 10 MB is accepted', async () => {
  expect((await sendUpload(await createPaddedJpeg(byteLimits.photo))).status).toBe(200);
});

test('a file over 10 MB is refused', async () => {
  const reply = await sendUpload(await createPaddedJpeg(byteLimits.photo + 1));
  expect(reply).toMatchObject({ status: 413, body: { message: expect.stringContaining('10 MB') } });
});

test('an image over 100 megapixels is refused from its header', async () => {
  const bytes = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(10_001, frameHeaderOffset + 5);
  bytes.writeUInt16BE(10_000, frameHeaderOffset + 7);
  expect((await sendUpload(bytes)).body.message).toContain('100 megapixels');
});

test('concurrent uploads with one id return one photo', async () => {
  const [bytes, id] = [await createImage().jpeg().toBuffer(), randomUUID()];
  const [first, second] = await Promise.all([sendUpload(bytes, id), sendUpload(bytes, id)]);
  expect(first.body.id).toBe(id);
  expect(second.body).toEqual(first.body);
});

test('the id of another user’s photo is refused', async () => {
  const { id } = await uploadPhoto(owner);
  const bytes = await createImage().jpeg().toBuffer();
  expect((await sendUpload(bytes, id, await server.createUser())).body.code).toBe('id_conflict');
});

test.each([`${'0'.repeat(32)}.jpg`, '..%2Fphoto.jpg', '%00'])(
  '/media/%s is not found',
  async (name) => {
    expect((await fetch(`${server.url}/media/${name}`)).status).toBe(404);
  },
);

describe('the temporary copy of an upload', () => {
  let directory;

  beforeEach(async () => {
    directory = await mkdtemp(join(server.services.mediaDirectory, 'temporary-'));
    vi.stubEnv('TMPDIR', directory);
  });
  afterEach(() => vi.unstubAllEnvs());

  function waitForFileCount(fileCount) {
    return expect.poll(() => readdir(directory), { timeout: 15_000 }).toHaveLength(fileCount);
  }

  test('is deleted whether the photo is accepted or refused', async () => {
    await uploadPhoto(owner);
    await sendUpload(Buffer.from('not a picture'));
    expect(await readdir(directory)).toEqual([]);
  });

  test('is deleted when the connection drops halfway', async () => {
    const form = new Response(buildPhotoForm(await createPaddedJpeg(1_000_000)));
    const request = createRequest(`${server.url}/photos`, {
      method: 'POST',
      headers: {
        ...Object.fromEntries(form.headers),
        authorization: `Bearer ${owner.accessToken}`,
      },
    });
    request.on('error', () => {}).write(Buffer.from(await form.arrayBuffer(), 0, 500_000));
    await waitForFileCount(1);
    request.destroy();
    await waitForFileCount(0);
  });
});

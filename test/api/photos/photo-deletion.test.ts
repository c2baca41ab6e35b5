import { readdir } from 'node:fs/promises';

import { afterEach, beforeAll, expect, test, vi } from 'vitest';

import { purgeMediaJob } from '../../../services/api/src/domain/photo/purge-media';
import { sweepUnusedPhotosJob } from '../../../services/api/src/domain/photo/sweep-unused-photos';
import { ServiceUnavailableError } from '../../../services/api/src/service-unavailable-error';
import { buildPhotoForm, createImage, uploadPhoto } from '../../support/photos';
import { buildSection, buildTip, createGuide, createTip, updatePost } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const outage = new ServiceUnavailableError('storage', undefined);
let owner;

beforeAll(async () => {
  owner = await server.createUser();
});
afterEach(() => vi.restoreAllMocks());

async function countStoredCopies({ storageKey }) {
  await server.runJobs();
  const paths = await readdir(server.services.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.includes(storageKey)).length;
}

async function sweepAfterDays(photo, dayCount) {
  await server.database.execute(
    'UPDATE photos SET created_at = now() - make_interval(days => $2) WHERE id = $1',
    [photo.id, dayCount],
  );
  await sweepUnusedPhotosJob.run(server.context);
}

test('a post keeps its photos in the order given', async () => {
  const [first, second] = await Promise.all([uploadPhoto(owner), uploadPhoto(owner)]);
  const tip = await createTip(owner, { photoIds: [first.id, second.id] });
  const edited = await updatePost(owner, tip, { photoIds: [second.id, first.id] });
  expect([tip.photos, edited.photos]).toEqual([
    [first, second],
    [second, first],
  ]);
});

test('a post cannot use another user’s photo', async () => {
  const photo = await uploadPhoto(await server.createUser());
  const reply = await owner.request('createPost', { body: buildTip({ photoIds: [photo.id] }) });
  expect(Object.keys(reply.body.fields)).toEqual(['photoIds']);
});

test('deleting a guide deletes the bytes of its cover and section photos', async () => {
  const [cover, photo] = await Promise.all([uploadPhoto(owner), uploadPhoto(owner)]);
  const sections = [buildSection({ photoIds: [photo.id] })];
  const guide = await createGuide(owner, { photoIds: [cover.id], sections });
  await owner.call('deletePost', { params: guide });
  expect([await countStoredCopies(cover), await countStoredCopies(photo)]).toEqual([0, 0]);
});

test('an edit deletes the bytes of only the photo it removes', async () => {
  const [kept, removed] = await Promise.all([uploadPhoto(owner), uploadPhoto(owner)]);
  const tip = await createTip(owner, { photoIds: [kept.id, removed.id] });
  await updatePost(owner, tip, { photoIds: [kept.id] });
  expect([await countStoredCopies(kept), await countStoredCopies(removed)]).toEqual([2, 0]);
});

test.each([
  ['another post', ({ id }) => createTip(owner, { photoIds: [id] })],
  ['an avatar', ({ id }) => owner.call('updateAccount', { body: { avatarPhotoId: id } })],
])('a photo that %s uses outlives its post', async (_use, attachPhoto) => {
  const photo = await uploadPhoto(owner);
  await attachPhoto(photo);
  await owner.call('deletePost', { params: await createTip(owner, { photoIds: [photo.id] }) });
  expect(await countStoredCopies(photo)).toBe(2);
});

test('a photo is deleted when its two posts are deleted at once', async () => {
  const photo = await uploadPhoto(owner);
  const tips = await Promise.all([1, 2].map(() => createTip(owner, { photoIds: [photo.id] })));
  await Promise.all(tips.map((tip) => owner.call('deletePost', { params: tip })));
  expect(await countStoredCopies(photo)).toBe(0);
});

test('a photo deleted during a storage outage is purged when storage recovers', async () => {
  const photo = await uploadPhoto(owner);
  const tip = await createTip(owner, { photoIds: [photo.id] });
  const deleteObject = vi
    .spyOn(server.context.mediaStore, 'deleteObject')
    .mockRejectedValue(outage);
  await owner.call('deletePost', { params: tip });
  await expect(purgeMediaJob.run(server.context)).rejects.toBe(outage);
  deleteObject.mockRestore();
  expect(await countStoredCopies(photo)).toBe(0);
});

test('the bytes of a half-finished upload are deleted', async () => {
  const putObject = vi.spyOn(server.context.mediaStore, 'putObject').mockRejectedValueOnce(outage);
  const body = buildPhotoForm(await createImage().jpeg().toBuffer());
  expect((await owner.request('uploadPhoto', { body })).status).toBe(503);
  await putObject.mock.results[1].value;
  const upload = { storageKey: putObject.mock.calls[1][0].slice(0, 32) };
  expect(await countStoredCopies(upload)).toBe(1);

  await server.database.execute('UPDATE media_deletions SET due_at = now()');
  await purgeMediaJob.run(server.context);
  expect(await countStoredCopies(upload)).toBe(0);
});

test.each([
  [29, 2],
  [31, 0],
])('after %i days an unused upload has %i copies', async (dayCount, copyCount) => {
  const photo = await uploadPhoto(owner);
  await sweepAfterDays(photo, dayCount);
  expect(await countStoredCopies(photo)).toBe(copyCount);
});

test('the sweep keeps an old photo that a draft uses', async () => {
  const photo = await uploadPhoto(owner);
  await createGuide(owner, { status: 'draft', sections: [buildSection({ photoIds: [photo.id] })] });
  await sweepAfterDays(photo, 31);
  expect(await countStoredCopies(photo)).toBe(2);
});

test('a post with a swept photo is refused, so that the app can upload it again', async () => {
  const photo = await uploadPhoto(owner);
  await sweepAfterDays(photo, 31);
  const reply = await owner.request('createPost', { body: buildTip({ photoIds: [photo.id] }) });
  expect(Object.keys(reply.body.fields)).toEqual(['photoIds']);
});

import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { uploadPhoto } from '../../support/photos';
import { buildGuide, buildSection, createGuide, createTip, updatePost } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let author;
let reader;

beforeAll(async () => {
  [author, reader] = await Promise.all([server.createUser(), server.createUser()]);
});

test('a guide reads back with its cover, ordered sections, photos and linked tip', async () => {
  const [cover, photo] = await Promise.all([uploadPhoto(author), uploadPhoto(author)]);
  const tip = await createTip(author);
  const guide = await createGuide(author, {
    photoIds: [cover.id],
    sections: [
      buildSection({ heading: 'Up', photoIds: [photo.id] }),
      buildSection({ heading: 'Down', tipId: tip.id }),
    ],
  });
  expect(await reader.call('getPost', { params: guide })).toMatchObject({
    photos: [cover],
    sectionCount: 2,
    sections: [
      { position: 0, heading: 'Up', photoUrls: [photo.url], tip: null },
      { position: 1, heading: 'Down', tipId: tip.id, tip: { body: tip.body } },
    ],
  });
});

test('an edit can reorder and remove sections', async () => {
  const [first, second, third] = [buildSection(), buildSection(), buildSection()];
  const guide = await createGuide(author, { sections: [first, second, third] });
  const edited = await updatePost(author, guide, { sections: [third, first] });
  expect(edited.sections.map((section) => section.id)).toEqual([third.id, first.id]);
});

test('an edit of the title keeps the sections', async () => {
  const [photo, tip] = await Promise.all([uploadPhoto(author), createTip(author)]);
  const sections = [buildSection({ photoIds: [photo.id], tipId: tip.id })];
  const guide = await createGuide(author, { sections });
  expect((await updatePost(author, guide, { title: 'Renamed' })).sections).toEqual(guide.sections);
});

test('a section cannot link to another user’s tip', async () => {
  const tip = await createTip(reader);
  const body = buildGuide({ sections: [buildSection({ tipId: tip.id })] });
  const reply = await author.request('createPost', { body });
  expect(Object.keys(reply.body.fields)).toEqual(['sections.0.tipId']);
});

test('a guide still saves after its linked tip is deleted', async () => {
  const tip = await createTip(author);
  await author.call('deletePost', { params: tip });
  const guide = await createGuide(author, { sections: [buildSection({ tipId: tip.id })] });
  expect(guide.sections).toMatchObject([{ tipId: null, tip: null }]);
});

test('a 51st section is refused', async () => {
  const body = buildGuide({ sections: Array.from({ length: 51 }, () => buildSection()) });
  expect((await author.request('createPost', { body })).body.fields.sections).toContain('50');
});

test('an incomplete draft is saved but cannot be published', async () => {
  const emptyFields = { title: '', city: '', country: null, sections: [] };
  const draft = await createGuide(author, { status: 'draft', ...emptyFields });
  const reply = await author.request('updatePost', {
    params: draft,
    body: { status: 'published' },
  });
  expect(Object.keys(reply.body.fields)).toEqual(['title', 'city', 'country', 'sections']);
});

test('a save over a newer revision is refused', async () => {
  const guide = await createGuide(author);
  const baseRevisionId = guide.revisionId;
  await updatePost(author, guide, { title: 'From the phone', baseRevisionId });
  const body = { title: 'From the tablet', baseRevisionId };
  const reply = await author.request('updatePost', { params: guide, body });
  expect(reply.body.code).toBe('guide_conflict');
  expect((await author.call('getPost', { params: guide })).title).toBe('From the phone');
});

test('a replayed save is not a conflict', async () => {
  const guide = await createGuide(author);
  const changes = { title: 'Renamed', baseRevisionId: guide.revisionId, revisionId: randomUUID() };
  const edited = await updatePost(author, guide, changes);
  expect(await updatePost(author, guide, changes)).toEqual(edited);
});

test('a refused version can be kept as a copy after the other device removed its photo', async () => {
  const photo = await uploadPhoto(author);
  const sections = [buildSection({ body: 'My words', photoIds: [photo.id] })];
  const guide = await createGuide(author, { sections });
  await updatePost(author, guide, { sections: [buildSection()] });
  const copy = await createGuide(author, { status: 'draft', sections });
  expect(copy.sections).toMatchObject([{ body: 'My words', photos: [] }]);
});

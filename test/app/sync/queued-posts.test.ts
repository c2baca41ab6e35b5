import { describe, expect, test } from 'vitest';

import { setUpSharedTrip } from '../../support/device/test-app';
import {
  buildAsk,
  buildGuide,
  buildSection,
  buildTip,
  createAsk,
  updatePost,
} from '../../support/posts';
import { listItems } from '../../support/trips';

const DAY_MS = 86_400_000;
const pickedFile = { uri: 'file:///picked.jpg', width: 4, height: 3 };

describe('a tip with a photo', () => {
  async function postTipOffline() {
    const context = await setUpSharedTrip();
    await context.app.setConnected(false);
    const photo = await context.app.actions.storePhoto(pickedFile);
    const postId = context.app.actions.createPost(buildTip({ photoIds: [photo.id] }));
    return { ...context, photo, postId };
  }

  test('shows offline, and is published with its photo after a restart', async () => {
    const { app, server, photo, postId } = await postTipOffline();
    await app.restart();
    expect(app.getPost(postId)?.photos).toEqual([photo]);

    await app.setConnected(true);

    expect(server.state.posts.get(postId)?.photos).toMatchObject([{ id: photo.id }]);
  });

  test('keeps its file until the post is acknowledged', async () => {
    const { app, clock } = await postTipOffline();
    app.faults.inject('createPost', { type: 'loseReply' }, 1);

    await app.setConnected(true);
    expect(app.device.disk.photos.size).toBe(1);
    await clock.advance(1000);

    expect(app.device.disk.photos.size).toBe(0);
  });

  test('is published without a refused photo that its author discards', async () => {
    const { app, server, clock, postId } = await postTipOffline();
    app.faults.inject('uploadPhoto', { type: 'refuse', code: 'unsupported_media_type' });
    await app.setConnected(true);

    app.actions.discardChange(app.getChanges()[0].id);
    await clock.advance();

    expect(server.state.posts.get(postId)?.photos).toEqual([]);
  });

  test('uploads the photo again on Retry when the server has deleted it as unused', async () => {
    const { app, server, clock, postId } = await postTipOffline();
    app.faults.inject('createPost', { type: 'delay', delayMs: 1000 }, 1);
    await app.setConnected(true);
    server.state.photos.clear();
    await clock.advance(1000);

    app.actions.retryChange(app.getChanges()[0].id);
    await clock.advance();

    expect(server.state.posts.get(postId)?.photos).toHaveLength(1);
  });

  test('never reaches the server when it is deleted offline', async () => {
    const { app, postId } = await postTipOffline();

    app.actions.deletePost(postId);
    await app.setConnected(true);

    expect(app.faults.countCalls('uploadPhoto') + app.faults.countCalls('createPost')).toBe(0);
    expect(app.getChanges()).toEqual([]);
  });

  test('keeps its file through weeks offline, while an unused photo is deleted', async () => {
    const { app, photo } = await postTipOffline();
    await app.actions.storePhoto(pickedFile);

    app.device.setClockSkew(40 * DAY_MS);
    await app.restart();

    expect([...app.device.disk.photos.keys()]).toEqual([photo.id]);
  });

  test('can be saved to a trip before the server has it', async () => {
    const { app, clock, mia, trip, postId } = await postTipOffline();
    app.faults.inject('uploadPhoto', { type: 'fail' }, 2);
    const savedTip = { title: 'Cais das Ostras', source: { postId } };

    app.actions.addItem(trip.id, { sourceType: 'post', sourceId: postId });
    expect(app.getItems(trip)[1]).toMatchObject(savedTip);
    await app.setConnected(true);
    await clock.advance(10_000);

    expect((await listItems(mia, trip))[1]).toMatchObject(savedTip);
  });
});

describe('a draft guide', () => {
  async function setUpDraft() {
    const context = await setUpSharedTrip();
    const postId = context.app.actions.createPost(buildGuide({ status: 'draft' }));
    await context.clock.advance();
    return { ...context, postId };
  }

  test('sends its offline autosaves as one edit', async () => {
    const { app, server, postId } = await setUpDraft();
    await app.setConnected(false);

    app.actions.editPost(postId, { body: 'Three days.' });
    for (const title of ['P', 'Po', 'Porto']) app.actions.editPost(postId, { title });
    await app.setConnected(true);

    expect(app.faults.countCalls('updatePost')).toBe(1);
    expect(server.state.posts.get(postId)).toMatchObject({ title: 'Porto', body: 'Three days.' });
  });

  test.each(['createPost', 'updatePost'] as const)(
    'keeps an autosave made after the reply to %s was lost',
    async (operationId) => {
      const { app, server, clock } = await setUpSharedTrip();
      app.faults.inject(operationId, { type: 'loseReply' }, 1);
      const postId = app.actions.createPost(buildGuide({ status: 'draft' }));

      for (const title of ['Po', 'Porto']) {
        await clock.advance();
        app.actions.editPost(postId, { title });
      }
      await clock.advance(5000);

      expect(server.state.posts.get(postId)?.title).toBe('Porto');
      expect(app.getChanges()).toEqual([]);
    },
  );

  test('waits for a linked tip that was written after it', async () => {
    const { app, server, postId } = await setUpDraft();
    await app.setConnected(false);
    app.actions.editPost(postId, { title: 'Porto' });
    const tipId = app.actions.createPost(buildTip());

    app.actions.editPost(postId, { sections: [buildSection({ tipId })] });
    await app.setConnected(true);

    expect(server.state.posts.get(postId)?.sections).toMatchObject([{ tipId }]);
  });

  test('saved over a newer version is refused, and can be kept as a copy', async () => {
    const { app, server, clock, mia, postId } = await setUpDraft();
    await updatePost(mia, { id: postId }, { title: 'From the tablet' });
    app.actions.editPost(postId, { title: 'From the' });
    await clock.advance();
    app.actions.editPost(postId, { title: 'From the phone' });
    expect(app.getChanges()).toMatchObject([{ status: 'failed', resolution: 'keepAsCopy' }]);

    app.actions.keepChangeAsCopy(app.getChanges()[0].id);
    await clock.advance();

    expect([...server.state.posts.values()]).toMatchObject([
      { title: 'From the tablet' },
      { title: 'From the phone (copy)', status: 'draft' },
    ]);
  });
});

test('an ask that is written and closed offline arrives closed', async () => {
  const { app } = await setUpSharedTrip();
  await app.setConnected(false);
  const askId = app.actions.createPost(buildAsk());

  app.actions.editPost(askId, { closed: true });
  await app.setConnected(true);

  expect(app.getPost(askId)).toMatchObject({ closed: true, answerUrl: expect.any(String) });
});

test('an answer written offline is sent on reconnect', async () => {
  const { app, server, tom } = await setUpSharedTrip();
  const ask = await createAsk(tom);
  await app.setConnected(false);

  const answerId = app.actions.createAnswer(ask.id, { tips: [{ placeName: 'The tile museum' }] });
  await app.setConnected(true);

  expect(server.state.answers.get(answerId)?.tips).toMatchObject([
    { placeName: 'The tile museum' },
  ]);
});

test('only the last of several offline follows and unfollows is sent', async () => {
  const { app, tom } = await setUpSharedTrip();
  await app.setConnected(false);

  for (const isFollowing of [true, false, true])
    app.actions.setFollowing({ ...tom, avatarUrl: null }, isFollowing);
  expect(app.getChanges()).toMatchObject([{ title: 'Follow Tom' }]);
  await app.setConnected(true);

  expect(app.getState().session.account?.followingCount).toBe(1);
});

test('a create that arrives after its timeout does not recreate a deleted tip', async () => {
  const { app, server, clock } = await setUpSharedTrip();
  app.faults.inject('createPost', { type: 'delay', delayMs: 40_000 }, 1);
  const postId = app.actions.createPost(buildTip());
  await clock.advance(1000);

  app.actions.deletePost(postId);
  await clock.advance(60_000);

  expect(server.state.posts.size).toBe(0);
});

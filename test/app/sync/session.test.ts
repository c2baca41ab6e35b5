import { describe, expect, test, vi } from 'vitest';

import { launchApp, setUpSharedTrip } from '../../support/device/test-app';
import { buildTip } from '../../support/posts';
import { listItems } from '../../support/trips';

const note = { sourceType: 'note', title: 'Flat keys' } as const;

test('three calls at once with an expired token share one refresh', async () => {
  const { app, server } = await setUpSharedTrip();
  await server.expireAccessTokens();

  await Promise.all([1, 2, 3].map(() => app.services.callApi('getAccount', {})));

  expect(app.faults.countCalls('refreshTokens')).toBe(1);
});

test('three queued edits sync after the access token has expired', async () => {
  const { app, server, mia, trip } = await setUpSharedTrip();
  await app.setConnected(false);
  for (let count = 0; count < 3; count++) app.actions.addItem(trip.id, note);
  await server.expireAccessTokens([mia]);

  await app.setConnected(true);

  expect(await listItems(mia, trip)).toHaveLength(4);
});

test.each([
  { type: 'loseReply' },
  { type: 'fail' },
  { type: 'refuse', code: 'unavailable' },
  { type: 'captivePortal', status: 401 },
] as const)('a refresh that fails with %o does not end the session', async (fault) => {
  const { app, server, clock, mia, trip } = await setUpSharedTrip();
  await server.expireAccessTokens([mia]);
  app.faults.inject('refreshTokens', fault, 1);

  app.actions.addItem(trip.id, note);
  await clock.advance(5000);

  expect(app.getState().session.account?.id).toBe(mia.id);
  expect(await listItems(mia, trip)).toHaveLength(2);
});

test('a secure store that throws once leaves the session and the queue intact', async () => {
  const { app, clock, mia, trip } = await setUpSharedTrip();
  app.actions.addItem(trip.id, note);

  await app.restart(({ secureStorage }) => {
    vi.spyOn(secureStorage, 'get').mockRejectedValueOnce(new Error('The keychain is locked'));
  });
  await clock.advance(5000);

  expect(app.getState().session.account?.id).toBe(mia.id);
  expect(await listItems(mia, trip)).toHaveLength(2);
});

test('tokens that could not be stored are not used, so the stored ones stay valid', async () => {
  const { app, server, mia } = await setUpSharedTrip();
  await server.expireAccessTokens();
  vi.spyOn(app.services.adapters.secureStorage, 'set').mockRejectedValue(new Error('Disk full'));
  await expect(app.services.callApi('getAccount', {})).rejects.toThrow();

  await app.restart();

  expect(await app.services.callApi('getAccount', {})).toMatchObject({ id: mia.id });
});

test('tokens that survive a reinstall sign nobody in', async () => {
  const { app } = await setUpSharedTrip();

  await app.restart(() => {
    app.device.disk.values.clear();
    app.device.disk.cache.clear();
  });

  expect(app.getState().session.account).toBeNull();
});

test('a slow server times a request out after 15 seconds', async () => {
  const { environment, clock, mia } = await setUpSharedTrip();
  const app = await launchApp(environment);
  app.faults.inject('requestCode', { type: 'delay', delayMs: 60_000 });
  const onError = vi.fn();

  app.actions.requestCode(mia.email).catch(onError);
  await clock.advance(14_999);
  expect(onError).not.toHaveBeenCalled();
  await clock.advance(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

describe('when the session ends with a private tip queued', () => {
  async function endSessionWithQueuedTip() {
    const context = await setUpSharedTrip();
    const { app, mia } = context;
    await app.setConnected(false);
    const postId = app.actions.createPost(buildTip({ visibility: 'private' }));
    await mia.call('signOutEverywhere');
    await app.setConnected(true);
    return { ...context, postId };
  }

  test('the app signs out and clears the tokens', async () => {
    const { app } = await endSessionWithQueuedTip();

    expect(app.getState().session.account).toBeNull();
    expect(app.device.disk.secrets.size).toBe(0);
  });

  test('another account sees and sends nothing of it', async () => {
    const { app, server, clock, postId } = await endSessionWithQueuedTip();

    await app.signIn(await server.createUser());
    await clock.advance(60_000);

    expect(app.getChanges()).toEqual([]);
    expect(app.getTrips()).toEqual([]);
    expect(app.getPost(postId)).toBeUndefined();
    expect(server.state.posts.size).toBe(0);
  });

  test('the tip is sent when its author signs in again', async () => {
    const { app, server, mia, postId } = await endSessionWithQueuedTip();
    await app.signIn(await server.createUser());
    await app.actions.signOut();

    await app.signIn(mia);

    expect(server.state.posts.get(postId)?.authorId).toBe(mia.id);
  });
});

test('a reply to the previous account never reaches the next one', async () => {
  const { app, server, clock } = await setUpSharedTrip();
  app.faults.inject('getTrip', { type: 'delayReply', delayMs: 5000 }, 1);
  app.device.setForeground(true);
  await clock.advance();

  await app.actions.signOut();
  await app.signIn(await server.createUser());
  await clock.advance(5000);

  expect(app.getTrips()).toEqual([]);
});

test.each(['signOut', 'signOutEverywhere', 'deleteAccount'] as const)(
  '%s leaves nothing of the account on the device',
  async (action) => {
    const { app, clock, mia, trip } = await setUpSharedTrip();
    const { disk } = app.device;
    app.faults.inject('uploadPhoto', { type: 'fail' });
    const photo = await app.actions.storePhoto({ uri: 'file:///picked.jpg', width: 4, height: 3 });
    app.actions.createPost(buildTip({ photoIds: [photo.id] }));
    disk.images.add('http://wayword.test/media/saved.jpg');

    await app.actions[action]();
    await clock.advance(60_000);

    expect(JSON.stringify([...disk.values, ...disk.cache])).not.toMatch(
      new RegExp(`${mia.id}|${trip.id}|${photo.id}`),
    );
    expect([disk.secrets.size, disk.photos.size, disk.images.size]).toEqual([0, 0, 0]);
  },
);

test('signing out revokes the session on the server', async () => {
  const { app, server, clock } = await setUpSharedTrip();
  const sessionCount = server.state.sessions.size;

  await app.actions.signOut();
  await clock.advance();

  expect(server.state.sessions.size).toBe(sessionCount - 1);
});

test('signing out clears the temporary files', async () => {
  const { app } = await setUpSharedTrip();
  const clearTemporaryFiles = vi.fn(async () => undefined);
  app.services.adapters.clearTemporaryFiles = clearTemporaryFiles;

  await app.actions.signOut();

  expect(clearTemporaryFiles).toHaveBeenCalledOnce();
});

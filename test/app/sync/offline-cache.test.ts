import { expect, test, vi } from 'vitest';

import { postQueries } from '@/lib/posts/post-queries';
import { selectIsTripReadyOffline } from '@/lib/trips/trip-selectors';

import type { ApiClient } from '../../support/api-client';
import { setUpSharedTrip, type TestApp } from '../../support/device/test-app';
import { createTip } from '../../support/posts';
import { addItem, createTrip, removeItem } from '../../support/trips';

async function restartOffline(app: TestApp) {
  app.device.setForeground(false);
  await app.setConnected(false);
  await app.restart();
}

async function saveTipWithPhoto(member: ApiClient, trip: { id: string }) {
  const body = new FormData();
  body.append('file', new Blob(['JPEG']));
  const photo = await member.call('uploadPhoto', { body });
  const tip = await createTip(member, { photoIds: [photo.id] });
  await addItem(member, trip, { sourceType: 'post', sourceId: tip.id });
  return { tip, photo };
}

function openPost(app: TestApp, postId: string) {
  return app.services.store.dispatch(
    postQueries.endpoints.getPost.initiate(postId, { forceRefetch: true }),
  );
}

test('a trip, its saved post and the pictures are stored without being opened', async () => {
  const { app, clock, tom, trip } = await setUpSharedTrip();
  const { tip, photo } = await saveTipWithPhoto(tom, trip);
  await clock.advance(1000);

  await restartOffline(app);

  expect(app.getPost(tip.id)).toEqual(tip);
  expect([...app.device.disk.images]).toEqual([photo.cardUrl, photo.url]);
  expect(selectIsTripReadyOffline(app.getState(), trip.id)).toBe(true);
});

test('a trip is ready offline only after a failed download has been retried', async () => {
  const { app, clock, tom, trip } = await setUpSharedTrip();
  vi.spyOn(app.services.adapters.imageStore, 'download').mockRejectedValueOnce(new Error('Reset'));
  await saveTipWithPhoto(tom, trip);

  await clock.advance(600);
  expect(selectIsTripReadyOffline(app.getState(), trip.id)).toBe(false);
  await clock.advance(5000);

  expect(selectIsTripReadyOffline(app.getState(), trip.id)).toBe(true);
});

test('a deleted post and its pictures are removed from the device', async () => {
  const { app, clock, tom, trip } = await setUpSharedTrip();
  const { tip } = await saveTipWithPhoto(tom, trip);
  await clock.advance(1000);

  await tom.call('deletePost', { params: { id: tip.id } });
  app.device.setForeground(true);
  await clock.advance(1000);

  expect(app.getPost(tip.id)).toBeUndefined();
  expect(app.device.disk.images.size).toBe(0);
});

test('at the picture limit, a coming trip is stored in place of a past one', async () => {
  const { app, clock, mia, trip } = await setUpSharedTrip();
  app.device.disk.imageBytes = 250 * 1024 * 1024;
  await saveTipWithPhoto(
    mia,
    await createTrip(mia, { startDate: '2020-01-01', endDate: '2020-01-05' }),
  );
  await clock.advance(5000);

  const { photo } = await saveTipWithPhoto(mia, trip);
  await clock.advance(5000);

  expect([...app.device.disk.images]).toEqual([photo.cardUrl, photo.url]);
});

test('an item that another member removed is absent after an offline start', async () => {
  const { app, clock, tom, trip, item } = await setUpSharedTrip();
  await removeItem(tom, item);
  await clock.advance();

  await restartOffline(app);

  expect(app.getTrips()).toMatchObject([{ id: trip.id, items: [] }]);
});

test('an opened post that was later found deleted is absent after an offline start', async () => {
  const { app, tom } = await setUpSharedTrip();
  const tip = await createTip(tom);
  await openPost(app, tip.id);
  await tom.call('deletePost', { params: { id: tip.id } });
  await openPost(app, tip.id);

  await restartOffline(app);

  expect(app.getPost(tip.id)).toBeNull();
});

test('an opened post outlives a failed refetch and two offline starts', async () => {
  const { app, tom } = await setUpSharedTrip();
  const tip = await createTip(tom);
  await openPost(app, tip.id);

  await restartOffline(app);
  await openPost(app, tip.id);
  await restartOffline(app);

  expect(app.getPost(tip.id)).toEqual(tip);
});

test('at most 50 opened posts are stored', async () => {
  const { app, tom } = await setUpSharedTrip();
  const tips = await Promise.all(Array.from({ length: 55 }, () => createTip(tom)));
  for (const tip of tips) await openPost(app, tip.id);

  await restartOffline(app);

  expect(tips.filter((tip) => app.getPost(tip.id))).toHaveLength(50);
});

test.each([
  ['is corrupt', (text: string) => text.slice(0, 50)],
  ['is from a later release', (text: string) => text.replace(/"version":\d+/, '"version":999')],
])('a cache that %s is dropped, and the queue is kept', async (_name, alterCache) => {
  const { app, trip } = await setUpSharedTrip();
  const { cache } = app.device.disk;
  await app.setConnected(false);
  app.actions.addItem(trip.id, { sourceType: 'note', title: 'Ferry' });

  await app.restart(() => cache.forEach((text, key) => cache.set(key, alterCache(text))));
  expect(app.getTrips()).toEqual([]);
  await app.setConnected(true);

  expect(app.getItems(trip)).toMatchObject([{ title: 'Lunch' }, { title: 'Ferry' }]);
});

import { expect, test } from 'vitest';

import { setUpSharedTrip } from '../../support/device/test-app';
import { createTip, createTips, updatePost } from '../../support/posts';
import { addItem, removeItem } from '../../support/trips';

/** A shared trip whose one saved tip is stored on Mia's device. */
async function setUpSavedTip() {
  const setup = await setUpSharedTrip();
  const { clock, tom, trip } = setup;
  const savePost = ({ id }) => addItem(tom, trip, { sourceType: 'post', sourceId: id });
  const savedTip = await createTip(tom);
  const savedItem = await savePost(savedTip);
  await clock.advance(1000);
  return { ...setup, savePost, savedTip, savedItem };
}

test('a newly saved post is stored without fetching the others again', async () => {
  const { app, clock, tom, savePost, savedTip } = await setUpSavedTip();
  const newTip = await createTip(tom);

  await savePost(newTip);
  await clock.advance(1000);

  expect([app.getPost(savedTip.id), app.getPost(newTip.id)]).toEqual([savedTip, newTip]);
  expect(app.faults.countCalls('listTripPosts')).toBe(1);
});

test('21 newly saved posts are not fetched one by one', async () => {
  const { app, clock, tom, savePost } = await setUpSavedTip();
  const newTips = await createTips(tom, 21);

  for (const tip of newTips) await savePost(tip);
  await clock.advance(1000);

  expect(newTips.map(({ id }) => app.getPost(id))).toEqual(newTips);
  expect(app.faults.countCalls('getPost')).toBe(0);
});

test('a post leaves the device with its item', async () => {
  const { app, clock, tom, savedTip, savedItem } = await setUpSavedTip();

  await removeItem(tom, savedItem);
  await clock.advance(1000);

  expect(app.getPost(savedTip.id)).toBeUndefined();
});

test('after an hour, a change to the trip fetches all of its posts again', async () => {
  const { app, clock, tom, trip, savedTip } = await setUpSavedTip();
  await updatePost(tom, savedTip, { body: 'Closed on Mondays.' });
  await clock.advance(60 * 60 * 1000);

  app.actions.addItem(trip.id, { sourceType: 'note', title: 'Ferry' });
  await clock.advance(5000);

  expect(app.getPost(savedTip.id)).toMatchObject({ body: 'Closed on Mondays.' });
});

test('the user’s edit of a saved post outlasts the removal of another', async () => {
  const { app, clock, mia, tom, savePost, savedItem } = await setUpSavedTip();
  const ownTip = await createTip(mia);
  await savePost(ownTip);
  await clock.advance(1000);
  await app.actions.editPost(ownTip.id, { body: 'Closed on Mondays.' });
  await clock.advance(30_000);

  await removeItem(tom, savedItem);
  await clock.advance(5000);

  expect(app.getPost(ownTip.id)).toMatchObject({ body: 'Closed on Mondays.' });
});

test('a post that was just saved is stored when the app goes to the background', async () => {
  const { app, clock, tom, trip } = await setUpSavedTip();
  const tip = await createTip(tom);
  app.actions.addItem(trip.id, { sourceType: 'post', sourceId: tip.id });
  await clock.advance();

  app.device.setForeground(false);
  await clock.advance();

  expect(app.getPost(tip.id)).toMatchObject({ body: tip.body });
});

test('going to the background fetches nothing when no trip has changed', async () => {
  const { app, clock } = await setUpSavedTip();
  await clock.advance(60 * 60 * 1000);

  app.device.setForeground(false);
  await clock.advance();

  expect(app.faults.countCalls('listTripPosts')).toBe(1);
});

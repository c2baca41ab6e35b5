import { expect, test } from 'vitest';

import { setUpSharedTrip } from '../../support/device/test-app';
import type { Fault } from '../../support/fault-switch';
import { createSharedTrip, listItems } from '../../support/trips';

const MINUTE_MS = 60_000;
const note = { sourceType: 'note', title: 'Flat keys' } as const;
const refusal = { type: 'refuse', code: 'limit_reached', message: 'That is too many.' } as const;

test.each<[string, Fault]>([
  ['every call fails', { type: 'fail' }],
  ['every call hangs', { type: 'delay', delayMs: 60 * MINUTE_MS }],
  ['a login page answers 200', { type: 'captivePortal' }],
  ['a login page answers 401', { type: 'captivePortal', status: 401 }],
  ['a login page answers 403', { type: 'captivePortal', status: 403 }],
])('when %s for ten minutes, the app is offline and counts no attempt', async (_name, fault) => {
  const { app, clock, mia, trip } = await setUpSharedTrip();
  app.faults.inject('*', fault);

  app.actions.addItem(trip.id, note);
  await clock.advance(10 * MINUTE_MS);

  expect(app.getState().connectivity.isOnline).toBe(false);
  expect(app.getChanges()).toMatchObject([{ status: 'waiting', op: { attempts: 0 } }]);
  app.faults.clear();
  await clock.advance(MINUTE_MS);
  expect(await listItems(mia, trip)).toHaveLength(2);
});

test('an HTML page with status 200 does not acknowledge a deletion', async () => {
  const { app, clock, trip } = await setUpSharedTrip();
  app.faults.inject('deleteTrip', { type: 'captivePortal' });

  app.actions.deleteTrip(trip.id);
  await clock.advance();

  expect(app.getChanges()).toMatchObject([{ status: 'waiting' }]);
});

test('an op is not synced after five attempts with backoff', async () => {
  const { app, clock, trip } = await setUpSharedTrip();
  app.faults.inject('addItem', { type: 'refuse', code: 'internal_error' });

  app.actions.addItem(trip.id, note);
  await clock.advance(14_000);
  expect(app.getChanges()).toMatchObject([{ status: 'waiting' }]);
  await clock.advance(10 * MINUTE_MS);

  expect(app.faults.countCalls('addItem')).toBe(5);
  expect(app.getChanges()).toMatchObject([{ status: 'failed', resolution: 'retry' }]);
});

test('a refusal fails the op at once, and its item stays in the trip', async () => {
  const { app, clock, trip } = await setUpSharedTrip();
  app.faults.inject('addItem', refusal);

  app.actions.addItem(trip.id, note);
  await clock.advance(MINUTE_MS);

  expect(app.faults.countCalls('addItem')).toBe(1);
  expect(app.getChanges()).toMatchObject([{ status: 'failed', message: refusal.message }]);
  expect(app.getItems(trip)).toHaveLength(2);
});

test.each<[string, Fault]>([
  ['429', { type: 'refuse', code: 'rate_limited' }],
  ['401', { type: 'refuse', code: 'unauthenticated' }],
  ['408', { type: 'captivePortal', status: 408 }],
])('a %s only defers an op, however often it comes', async (_status, fault) => {
  const { app, clock, mia, trip } = await setUpSharedTrip();
  app.faults.inject('addItem', fault, 12);

  app.actions.addItem(trip.id, note);
  await clock.advance(10 * MINUTE_MS);

  expect(await listItems(mia, trip)).toHaveLength(2);
});

test('the queue waits as long as Retry-After says', async () => {
  const { app, clock, trip } = await setUpSharedTrip();
  app.faults.inject('addItem', { type: 'refuse', code: 'rate_limited', retryAfterSeconds: 40 }, 1);

  app.actions.addItem(trip.id, note);
  await clock.advance(39_000);
  expect(app.faults.countCalls('addItem')).toBe(1);
  await clock.advance(1000);

  expect(app.getChanges()).toEqual([]);
});

async function setUpRefusedTripWithNote() {
  const context = await setUpSharedTrip();
  const { app, clock } = context;
  app.faults.inject('createTrip', refusal, 1);
  const refusedTripId = app.actions.createTrip({ title: 'Porto', destination: 'Porto' });
  app.actions.addItem(refusedTripId, note);
  await clock.advance();
  return { ...context, refusedTripId };
}

test('a failed op blocks only the ops that depend on it', async () => {
  const { app, clock, mia, trip } = await setUpRefusedTripWithNote();

  app.actions.addItem(trip.id, note);
  await clock.advance();

  expect(await listItems(mia, trip)).toHaveLength(2);
  expect(app.getChanges()).toMatchObject([
    { title: 'New trip “Porto”', status: 'failed', dependentCount: 1 },
    { title: 'Add “Flat keys” to Porto', status: 'waiting' },
  ]);
});

test('Retry sends a failed op and then its dependents', async () => {
  const { app, clock, mia, refusedTripId } = await setUpRefusedTripWithNote();

  app.actions.retryChange(app.getChanges()[0].id);
  await clock.advance();

  expect(await listItems(mia, { id: refusedTripId })).toMatchObject([note]);
});

test('Discard removes a failed op with its dependents', async () => {
  const { app, trip } = await setUpRefusedTripWithNote();

  app.actions.discardChange(app.getChanges()[0].id);

  expect(app.getChanges()).toEqual([]);
  expect(app.getTrips()).toMatchObject([{ id: trip.id }]);
});

test('deleting a trip that never synced leaves nothing pending', async () => {
  const { app, clock, refusedTripId } = await setUpRefusedTripWithNote();

  app.actions.deleteTrip(refusedTripId);
  await clock.advance();

  expect(app.getChanges()).toEqual([]);
});

test('an item on a new day waits for the dates that include that day', async () => {
  const { app, clock, mia, trip } = await setUpSharedTrip();
  app.faults.inject('updateTrip', { type: 'fail' }, 2);

  app.actions.editTrip(trip.id, { endDate: '2031-05-12' });
  app.actions.addItem(trip.id, { ...note, day: 9 });
  await clock.advance(MINUTE_MS);

  expect((await listItems(mia, trip))[1].day).toBe(9);
});

test('leaving a trip waits for the edits made before it', async () => {
  const { app, clock, mia, tom } = await setUpSharedTrip();
  const tomsTrip = await createSharedTrip(tom, mia);
  await clock.advance();
  app.faults.inject('addItem', { type: 'fail' }, 2);

  app.actions.addItem(tomsTrip.id, note);
  app.actions.leaveTrip(tomsTrip.id);
  await clock.advance(MINUTE_MS);

  expect(await listItems(tom, tomsTrip)).toMatchObject([note]);
  expect(app.getTrips()).toHaveLength(1);
});

test('a note for a trip that was deleted meanwhile is shown to its author', async () => {
  const { app, mia, trip } = await setUpSharedTrip();
  await app.setConnected(false);
  app.actions.addItem(trip.id, { ...note, note: 'Ring the second bell' });
  await mia.call('deleteTrip', { params: { id: trip.id } });

  await app.setConnected(true);

  expect(app.getTrips()).toEqual([]);
  expect(app.getChanges()).toMatchObject([{ status: 'failed', detail: 'Ring the second bell' }]);
});

test('a refused batch of items shows its author the text of each', async () => {
  const { app, clock, trip } = await setUpSharedTrip();
  app.faults.inject('addItems', refusal);

  app.actions.addItems(trip.id, [note, { ...note, title: 'Ferry', note: 'Sit on the left' }]);
  await clock.advance();

  expect(app.getChanges()).toMatchObject([{ detail: 'Flat keys\nFerry: Sit on the left' }]);
});

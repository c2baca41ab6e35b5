import { describe, expect, test, vi } from 'vitest';

import { addLocalPushGateway } from '../../../dev/mobile/local-push-gateway';
import { launchSignedInApp, setUpSharedTrip } from '../../support/device/test-app';
import { buildTip, createAnswer, createAsk } from '../../support/posts';
import { addItem } from '../../support/trips';

test('a removed member’s device drops the trip', async () => {
  const { environment, app, clock, tom, trip } = await setUpSharedTrip();
  const tomsApp = await launchSignedInApp(environment, tom);

  await app.actions.removeMember(trip.id, tom.id);
  await clock.advance();

  expect(tomsApp.getTrips()).toEqual([]);
});

test('a series of edits on this device refetches the trip once', async () => {
  const { app, clock, trip, item } = await setUpSharedTrip();
  const initialCallCount = app.faults.countCalls('getTrip');

  for (const note of ['Book', 'Book ahead', 'Booked']) {
    app.actions.editItem(trip.id, item.id, { note });
    await clock.advance(5000);
  }
  await clock.advance(30_000);

  expect(app.faults.countCalls('getTrip')).toBe(initialCallCount + 1);
});

test('the other device’s edit arrives also for an item that this device just edited', async () => {
  const { app, clock, environment, mia, trip, item } = await setUpSharedTrip();
  const otherApp = await launchSignedInApp(environment, mia);
  app.actions.editItem(trip.id, item.id, { visited: true });
  await clock.advance(1000);

  otherApp.actions.editItem(trip.id, item.id, { note: 'Booked' });
  await clock.advance(30_000);

  expect(app.getItems(trip)).toMatchObject([{ visited: true, note: 'Booked' }]);
});

test('an edit from the user’s other device arrives', async () => {
  const { app, clock, mia, trip } = await setUpSharedTrip();

  await addItem(mia, trip);
  await clock.advance(3000);

  expect(app.getItems(trip)).toHaveLength(2);
});

test('after a dropped socket the app refreshes its token, reconnects and refetches', async () => {
  const { app, server, clock, tom, trip } = await setUpSharedTrip();
  server.realtime.closeAll();
  await server.expireAccessTokens([tom]);
  await addItem(tom, trip);

  await clock.advance(1000);

  expect(app.getItems(trip)).toHaveLength(2);
});

test('returning from the background refetches what a dead socket missed', async () => {
  const { app, server, clock, tom, trip } = await setUpSharedTrip();
  vi.spyOn(server.realtime, 'emit').mockReturnValue();
  await addItem(tom, trip);

  app.device.setForeground(true);
  await clock.advance();

  expect(app.getItems(trip)).toHaveLength(2);
});

test('where sockets are blocked, the app backs off and still fetches changes', async () => {
  const { app, server, clock, tom, trip } = await setUpSharedTrip();
  const openSocket = vi.spyOn(server, 'openSocket').mockReturnValue({ send() {}, close() {} });
  server.realtime.closeAll();
  await addItem(tom, trip);

  await clock.advance(10 * 60_000);

  expect(openSocket.mock.calls.length).toBeLessThan(20);
  expect(app.getItems(trip)).toHaveLength(2);
});

test('a refetch that fails is retried', async () => {
  const { app, clock, tom, trip } = await setUpSharedTrip();
  app.faults.inject('getTrip', { type: 'refuse', code: 'unavailable' }, 3);

  await addItem(tom, trip);
  await clock.advance(10_000);

  expect(app.getItems(trip)).toHaveLength(2);
});

test('a push gateway that fails to register does not affect the app', async () => {
  const { app, clock, tom, trip } = await setUpSharedTrip();
  const reject = vi.fn().mockRejectedValue(new Error('No permission'));
  await app.restart((adapters) => {
    adapters.pushGateway = { register: reject, unregister: reject, onMessage: vi.fn() };
  });

  await addItem(tom, trip);
  await clock.advance();

  expect(reject).toHaveBeenCalledOnce();
  expect(app.getItems(trip)).toHaveLength(2);
});

test('the local push gateway reports another member’s burst of edits once', async () => {
  const { app, clock, mia, tom, trip } = await setUpSharedTrip();
  await app.restart((adapters) => Object.assign(adapters, addLocalPushGateway({ ...adapters })));
  const onMessage = vi.fn();
  app.services.adapters.pushGateway!.onMessage(onMessage);

  for (const member of [mia, tom, tom]) await addItem(member, trip);
  await clock.advance();

  expect(onMessage.mock.calls).toEqual([
    [{ text: 'Someone changed your trip.', path: `/trips/${trip.id}` }],
  ]);
});

describe('a trip is refetched', () => {
  test('when the user edits a tip that it holds', async () => {
    const { app, clock, trip } = await setUpSharedTrip();
    const sourceId = app.actions.createPost(buildTip());
    app.actions.addItem(trip.id, { sourceType: 'post', sourceId });
    await clock.advance(5000);

    app.actions.editPost(sourceId, { body: 'Closed on Mondays.' });
    await clock.advance(5000);

    expect(app.getItems(trip)[1].source?.recommendations).toMatchObject([
      { text: 'Closed on Mondays.' },
    ]);
  });

  test('when the user removes an answer whose tip it holds', async () => {
    const { app, clock, mia, tom, trip } = await setUpSharedTrip();
    const ask = await createAsk(mia);
    const answer = await createAnswer(tom, ask);
    app.actions.addItem(trip.id, { sourceType: 'answerTip', sourceId: answer.tips[0].id });
    await clock.advance(5000);

    await app.actions.removeAnswer(ask.id, answer.id);
    await clock.advance();

    expect(app.getItems(trip)[1]).toMatchObject({ title: 'The tile museum', source: null });
  });
});

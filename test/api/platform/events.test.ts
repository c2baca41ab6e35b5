import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { socketCloseCodes } from '@wayword/contract/event';
import { expect, test } from 'vitest';

import { MAX_SOCKETS_PER_USER } from '../../../services/api/src/events/socket-registry';
import { connectEventSocket } from '../../support/event-socket';
import { setUpTestServer } from '../../support/test-server';

const MESSAGE_TOO_BIG = 1009;

const server = setUpTestServer();

function publishChange(userIds, tripId, database = server.database) {
  server.context.events.publish(database, userIds, { type: 'trip.changed', tripId });
}

async function receiveChange(socket) {
  return (await socket.waitForEvent('trip.changed')).tripId;
}

test('an event reaches every socket of its recipient', async () => {
  const user = await server.signIn();
  const sockets = await Promise.all([server.openEvents(user), server.openEvents(user)]);
  publishChange([user.id], 'lisbon');
  expect(await Promise.all(sockets.map(receiveChange))).toEqual(['lisbon', 'lisbon']);
});

test('an event does not reach other users', async () => {
  const user = await server.signIn();
  const socket = await server.openEvents(user);
  publishChange([randomUUID()], 'foreign');
  publishChange([user.id], 'own');
  expect(await receiveChange(socket)).toBe('own');
});

test('an event of a transaction that rolls back is not sent', async () => {
  const user = await server.signIn();
  const socket = await server.openEvents(user);
  const failedWrite = server.database.transaction(async (transaction) => {
    publishChange([user.id], 'rolled back', transaction);
    throw new Error('Refused');
  });
  await expect(failedWrite).rejects.toThrow('Refused');
  publishChange([user.id], 'committed');
  expect(await receiveChange(socket)).toBe('committed');
});

test('an event reaches more recipients than one NOTIFY payload holds', async () => {
  const user = await server.signIn();
  const socket = await server.openEvents(user);
  publishChange([...Array.from({ length: 1_000 }, () => randomUUID()), user.id], 'lisbon');
  expect(await receiveChange(socket)).toBe('lisbon');
});

test.each(['{"token":"unknown"}', '{"token":7}', 'null', 'hello'])(
  'the first message %s closes the socket',
  async (message) => {
    const { socket, closeCode, events } = await connectEventSocket(server.url);
    socket.send(message);
    expect(await closeCode).toBe(socketCloseCodes.unauthenticated);
    expect(events).toEqual([]);
  },
);

test('a message over 1 KB closes the socket', async () => {
  const { socket, closeCode } = await connectEventSocket(server.url);
  socket.send('x'.repeat(1_025));
  expect(await closeCode).toBe(MESSAGE_TOO_BIG);
});

test('a second message closes the socket', async () => {
  const { socket, closeCode } = await server.openEvents(await server.signIn());
  socket.send('{}');
  expect(await closeCode).toBe(socketCloseCodes.limitExceeded);
});

test('a socket past the limit closes the oldest one of that user', async () => {
  const user = await server.signIn();
  const oldest = await server.openEvents(user);
  await Promise.all(Array.from({ length: MAX_SOCKETS_PER_USER }, () => server.openEvents(user)));
  expect(await oldest.closeCode).toBe(socketCloseCodes.limitExceeded);
});

test('an upgrade request for another path is answered and its connection is closed', async () => {
  const { hostname, port } = new URL(server.url);
  const socket = connect({ host: hostname, port, signal: AbortSignal.timeout(10_000) });
  socket.write(
    'GET /event HTTP/1.1\r\nHost: a\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
  );
  expect(await text(socket)).toMatch(/^HTTP\/1.1 404/);
});

import { once } from 'node:events';
import { createServer } from 'node:http';

import { socketCloseCodes } from '@wayword/contract/event';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { listen } from '../../../dev/server/listen';
import { createLogger } from '../../../services/api/src/logger';
import { createDatabase } from '../../../services/api/src/postgres/database';
import { startBackingServices } from '../../support/backing-services';
import { buildPhotoForm, createImage, uploadPhoto } from '../../support/photos';
import { buildTip, createAnswer, createAsk, createTip } from '../../support/posts';
import { stallWrite } from '../../support/stall-write';
import { startTcpProxy } from '../../support/tcp-proxy';
import { startTestServer } from '../../support/test-server';
import { generateEmail } from '../../support/users';

const unavailableReply = { status: 503, body: { code: 'unavailable' } };

/** Stores and returns objects by path. It checks no signature. */
const objects = new Map();
const objectServer = createServer(async (request, response) => {
  if (request.method === 'PUT') objects.set(request.url, Buffer.concat(await request.toArray()));
  response.end(request.method === 'GET' ? objects.get(request.url) : undefined);
});

let log = '';
let services;
let proxies;
let server;
let directDatabase;

beforeAll(async () => {
  services = await startBackingServices();
  directDatabase = createDatabase(services.databaseUrl, 2, createLogger('silent'));
  proxies = {
    database: await startTcpProxy(services.databaseUrl, 5432),
    mail: await startTcpProxy(services.inbox.smtpUrl),
    storage: await startTcpProxy(`http://127.0.0.1:${await listen(objectServer)}`),
  };
  const environment = {
    DATABASE_URL: proxies.database.url,
    SMTP_URL: proxies.mail.url,
    MEDIA_DIR: '',
    S3_ENDPOINT: proxies.storage.url,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  };
  const logger = createLogger('warn', { write: (line) => void (log += line) });
  server = await startTestServer({ services, environment, logger });
});

afterEach(() => restoreServices());

afterAll(async () => {
  await server.stop();
  await Promise.all([...Object.values(proxies), services].map((service) => service.stop()));
  await directDatabase.close();
  objectServer.close();
});

async function restoreServices() {
  for (const proxy of Object.values(proxies)) proxy.restore();
  await vi.waitFor(() => server.anonymous.call('checkReadiness'), 10_000);
}

test.each(['database', 'storage'])(
  'without its %s the server is up but not ready',
  async (name) => {
    proxies[name].disconnect();
    expect((await server.anonymous.request('checkHealth')).status).toBe(200);
    expect(await server.anonymous.request('checkReadiness')).toMatchObject(unavailableReply);
  },
);

test('without the database, valid tokens get 503 and not 401', async () => {
  const user = await server.createUser();
  proxies.database.disconnect();
  const body = { refreshToken: user.refreshToken };
  expect(await user.request('getAccount')).toMatchObject(unavailableReply);
  expect(await user.request('refreshTokens', { body })).toMatchObject(unavailableReply);
});

test('a write that loses the database gets 503, and its retry applies once', async () => {
  const user = await server.createUser();
  await createTip(user);
  const body = buildTip();
  const reply = await stallWrite(directDatabase, user.id, {
    startWrite: () => user.request('createPost', { body }),
    whileStalled: () => proxies.database.disconnect(),
  });
  expect(reply).toMatchObject(unavailableReply);

  await restoreServices();
  await user.call('createPost', { body });
  expect((await user.call('getAccount')).points).toBe(20);
});

test('after a database outage an open socket receives ready and later events', async () => {
  const [asker, friend] = [await server.createUser(), await server.createUser()];
  const ask = await createAsk(asker);
  const socket = await server.openEvents(asker);
  proxies.database.disconnect();
  await restoreServices();

  await socket.waitForEvent('ready');
  const answer = await createAnswer(friend, ask);
  expect(await socket.waitForEvent('answer.created')).toMatchObject({ answerId: answer.id });
});

test('a session that ended during a database outage loses its socket', async () => {
  const user = await server.createUser();
  const socket = await server.openEvents(user);
  proxies.database.disconnect();
  await directDatabase.execute('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await restoreServices();
  expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
});

test('a job queued before a database outage runs after it', async () => {
  const [asker, friend] = [await server.createUser(), await server.createUser()];
  await createAnswer(friend, await createAsk(asker));
  proxies.database.disconnect();
  await restoreServices();
  await server.runJobs();
  expect(server.inbox.getMessagesTo(asker.email).at(-1).text).toContain(friend.displayName);
});

test('a job that loses the database while it runs is run again', async () => {
  const user = await server.createUser();
  const { storageKey } = await uploadPhoto(user);
  const deletionRequested = once(objectServer, 'request').then(() => proxies.database.disconnect());
  await user.call('deleteAccount');
  await deletionRequested;
  await vi.waitUntil(() => log.includes('purge-media'), 10_000);

  await restoreServices();
  await server.runJobs();
  const statement = 'SELECT FROM media_deletions WHERE storage_key = $1';
  expect(await server.database.execute(statement, [storageKey])).toBe(0);
});

test('codes requested during a mail outage get 503 and count toward no limit', async () => {
  const email = generateEmail();
  proxies.mail.disconnect();
  for (let attempt = 0; attempt < 6; attempt += 1) {
    const reply = await server.anonymous.request('requestCode', { body: { email } });
    expect(reply).toMatchObject(unavailableReply);
  }
  await restoreServices();
  expect((await server.signIn(email)).email).toBe(email);
});

test('an upload during a storage outage gets 503, and its retry is served', async () => {
  const user = await server.createUser();
  const body = buildPhotoForm(await createImage().jpeg().toBuffer(), crypto.randomUUID());
  proxies.storage.disconnect();
  expect(await user.request('uploadPhoto', { body })).toMatchObject(unavailableReply);

  await restoreServices();
  const { url } = await user.call('uploadPhoto', { body });
  expect((await (await fetch(url)).arrayBuffer()).byteLength).toBeGreaterThan(0);
});

test('a photo read during a storage outage gets a 503 that is not cached', async () => {
  const { url } = await uploadPhoto(await server.createUser());
  proxies.storage.disconnect();
  const { status, headers } = await fetch(url);
  expect([status, headers.get('cache-control')]).toEqual([503, 'no-store']);
});

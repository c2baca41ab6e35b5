import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { socketCloseCodes } from '@wayword/contract/event';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { bundleServer } from '../../../scripts/bundle-server';
import { createLogger } from '../../../services/api/src/logger';
import { createDatabase } from '../../../services/api/src/postgres/database';
import { createApiClient } from '../../support/api-client';
import { startBackingServices } from '../../support/backing-services';
import { openEventSocket } from '../../support/event-socket';
import { runQueuedJobs } from '../../support/jobs';
import { buildTip, createAsk, createTip, submitAnswerForm } from '../../support/posts';
import { spawnEntryPoint, startServerProcess } from '../../support/server-process';
import { stallWrite } from '../../support/stall-write';
import { createUser } from '../../support/users';

// Inside the workspace, so that the bundle resolves the server's dependencies.
const buildDirectory = `services/api/.cache/${randomUUID()}`;
let metafile;
let services;
let database;
let processes = [];

function startProcess() {
  return startServerProcess(services.environment, buildDirectory);
}

function createUserOn({ url }) {
  return createUser({ url, inbox: services.inbox });
}

function createClientFor({ url }, user) {
  return createApiClient(url, user.accessToken);
}

function submitAnswerOn({ url }, ask, fields?) {
  return submitAnswerForm(url + new URL(ask.answerUrl).pathname, fields);
}

async function startExtraProcess() {
  const extra = await startProcess();
  onTestFinished(() => extra.stop('SIGKILL'));
  return extra;
}

beforeAll(async () => {
  metafile = await bundleServer(buildDirectory);
  services = await startBackingServices({ isMigrated: false });
  services.environment.DATABASE_POOL_SIZE = '3';
  database = createDatabase(services.databaseUrl, 2, createLogger('silent'));
  processes = await Promise.all([startProcess(), startProcess()]);
});

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await Promise.all([database.close(), services.stop(), rm(buildDirectory, { recursive: true })]);
});

test('the bundle holds nothing of dev/ or test/', () => {
  const paths = Object.keys(metafile.inputs);
  expect(paths).toContain('services/api/src/main.ts');
  expect(paths.filter((path) => !/^(services|packages|node_modules)\//.test(path))).toEqual([]);
});

test('of two processes that start together, one applies the migrations', () => {
  const outputs = processes.map(({ getOutput }) => getOutput());
  expect(outputs.filter((output) => output.includes('Migration applied'))).toHaveLength(1);
});

test('a missing setting stops the start with one line', async () => {
  const environment = { ...services.environment, PUBLIC_URL: '' };
  const { exitCode, getOutput } = spawnEntryPoint(`${buildDirectory}/main.js`, environment);
  expect([await exitCode, getOutput()]).toEqual([1, 'Invalid settings: PUBLIC_URL is required\n']);
});

test('an answer accepted by one process reaches a socket on the other', async () => {
  const asker = await createUserOn(processes[0]);
  const ask = await createAsk(asker);
  const socket = await openEventSocket(processes[0].url, asker.accessToken);
  await submitAnswerOn(processes[1], ask);
  expect(await socket.waitForEvent('answer.created')).toMatchObject({ postId: ask.id });
});

test('signing out on one process ends the token and socket on the other', async () => {
  const user = await createUserOn(processes[0]);
  const socket = await openEventSocket(processes[1].url, user.accessToken);
  await user.call('signOut', { body: { refreshToken: user.refreshToken } });
  expect((await createClientFor(processes[1], user).request('getAccount')).status).toBe(401);
  expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
});

test('both processes count toward one limit', async () => {
  const body = { email: 'limited@example.test' };
  await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      createApiClient(processes[index % 2].url).request('requestCode', { body }),
    ),
  );
  expect(services.inbox.getMessagesTo(body.email)).toHaveLength(5);
});

test('answers missed on both processes make one e-mail', async () => {
  const asker = await createUserOn(processes[0]);
  const ask = await createAsk(asker);
  await submitAnswerOn(processes[0], ask, { name: 'Marta' });
  await submitAnswerOn(processes[1], ask, { name: 'Rui' });
  await runQueuedJobs(database);
  const [, ...laterMessages] = services.inbox.getMessagesTo(asker.email);
  expect(laterMessages).toHaveLength(1);
});

test('the operator command closes a socket on a running server', async () => {
  const user = await createUserOn(processes[0]);
  const socket = await openEventSocket(processes[0].url, user.accessToken);
  const { exitCode } = spawnEntryPoint(
    `${buildDirectory}/operator.js`,
    { ...services.environment, PUBLIC_URL: processes[0].url },
    ['suspend', user.handle],
  );
  expect(await exitCode).toBe(0);
  expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
});

test('a process killed mid-write keeps acknowledged writes and no part of that one', async () => {
  const extra = await startExtraProcess();
  const user = await createUserOn(extra);
  await createTip(user);
  const body = buildTip();
  const interruptedWrite = stallWrite(database, user.id, {
    startWrite: () => user.call('createPost', { body }),
    whileStalled: () => extra.stop('SIGKILL'),
  });
  await expect(interruptedWrite).rejects.toThrow('fetch failed');

  const client = createClientFor(processes[0], user);
  expect((await client.request('getPost', { params: body })).status).toBe(404);
  await client.call('createPost', { body });
  expect((await client.call('getAccount')).points).toBe(20);
});

test('SIGTERM lets a write in progress finish, then exits with 0', async () => {
  const extra = await startExtraProcess();
  const user = await createUserOn(extra);
  await openEventSocket(extra.url, user.accessToken);
  let exitCode;
  const reply = await stallWrite(database, user.id, {
    startWrite: () => user.request('createPost', { body: buildTip() }),
    async whileStalled() {
      exitCode = extra.stop();
      await vi.waitUntil(() => extra.getOutput().includes('Shutting down'), 10_000);
    },
  });
  expect([reply.status, await exitCode]).toEqual([200, 0]);
});

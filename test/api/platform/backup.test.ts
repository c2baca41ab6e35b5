import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../../support/api-client';
import { startBackingServices } from '../../support/backing-services';
import { createPopulatedAccount } from '../../support/populated-account';
import { setUpTestServer, startTestServer } from '../../support/test-server';

const runProgram = promisify(execFile);
const server = setUpTestServer();

/** pg_dump refuses a server that is newer than itself. */
async function hasUsablePgDump() {
  const { stdout } = await runProgram('pg_dump', ['--version']).catch(() => ({ stdout: '0' }));
  const { server_version: serverVersion } = await server.database.queryOne('SHOW server_version');
  return Number(/\d+/.exec(stdout)) >= parseInt(serverVersion);
}

test('a backup restored into an empty database serves the same trips', async ({ skip }) => {
  skip(!(await hasUsablePgDump()), 'Needs pg_dump of the server’s version on PATH');
  const { friend, friendTrip } = await createPopulatedAccount(server);
  const services = await startBackingServices({ isMigrated: false });
  onTestFinished(() => services.stop());

  const dumpPath = join(services.mediaDirectory, 'wayword.dump');
  await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, server.services.databaseUrl]);
  await cp(server.services.mediaDirectory, services.mediaDirectory, { recursive: true });
  const restoreOptions = ['--no-owner', '--single-transaction', '--dbname', services.databaseUrl];
  await runProgram('pg_restore', [...restoreOptions, dumpPath]);

  const restored = await startTestServer({ services, environment: { PUBLIC_URL: server.url } });
  onTestFinished(() => restored.stop());
  const client = createApiClient(restored.url, friend.accessToken);
  const trip = await client.call('getTrip', { params: friendTrip });
  expect(trip).toEqual(await friend.call('getTrip', { params: friendTrip }));
  const { imageUrl } = trip.items.find((item) => item.imageUrl);
  expect((await fetch(imageUrl.replace(server.url, restored.url))).status).toBe(200);
});

import { socketCloseCodes } from '@wayword/contract/event';
import { expect, test } from 'vitest';

import { sweepSignInDataJob } from '../../../services/api/src/domain/auth/sweep-sign-in-data';
import { createApiClient } from '../../support/api-client';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function requestRefresh({ refreshToken }) {
  return server.anonymous.request('refreshTokens', { body: { refreshToken } });
}

function signOut({ refreshToken }) {
  return server.anonymous.request('signOut', { body: { refreshToken } });
}

async function getAccessStatus({ accessToken }) {
  return (await createApiClient(server.url, accessToken).request('getAccount')).status;
}

function backdateSessions(user, interval) {
  return server.database.execute(
    `WITH aged AS (
       UPDATE sessions SET expires_at = expires_at - $2::interval WHERE user_id = $1 RETURNING id
     )
     UPDATE session_tokens SET access_expires_at = access_expires_at - $2::interval
     WHERE session_id IN (SELECT id FROM aged)`,
    [user.id, interval],
  );
}

test.each([undefined, 'unknown'])('the access token %s gets 401', async (accessToken) => {
  expect(await getAccessStatus({ accessToken })).toBe(401);
});

test('the two tokens are not interchangeable', async () => {
  const { accessToken, refreshToken } = await server.signIn();
  expect(await getAccessStatus({ accessToken: refreshToken })).toBe(401);
  expect((await requestRefresh({ refreshToken: accessToken })).status).toBe(401);
});

test('concurrent requests are each authenticated as their own user', async () => {
  const [first, second] = await Promise.all([server.signIn(), server.signIn()]);
  const tokens = [first.accessToken, 'unknown', second.accessToken, first.accessToken];
  const results = await Promise.allSettled(
    tokens.map((token, index) => server.app.authenticate(token, { isWrite: index > 1 })),
  );
  const userIds = results.map((result) => result.value?.userId);
  expect(userIds).toEqual([first.id, undefined, second.id, first.id]);
});

test('tokens are stored as SHA-256 hashes', async () => {
  const { accessToken, refreshToken } = await server.signIn();
  const rowCount = await server.database.execute(
    'SELECT FROM session_tokens WHERE (access_token_hash, refresh_token_hash) = (sha256($1), sha256($2))',
    [accessToken, refreshToken],
  );
  expect(rowCount).toBe(1);
});

test.each([
  ['14 minutes', 200],
  ['15 minutes', 401],
])('an access token that is %s old gets %i', async (age, expectedStatus) => {
  const user = await server.signIn();
  await backdateSessions(user, age);
  expect(await getAccessStatus(user)).toBe(expectedStatus);
});

test('each refresh extends the session by 180 days', async () => {
  const user = await server.signIn();
  await backdateSessions(user, '179 days');
  const { body: tokens } = await requestRefresh(user);
  await backdateSessions(user, '179 days');
  expect(await getAccessStatus((await requestRefresh(tokens)).body)).toBe(200);
});

test('a session that is unused for 180 days ends', async () => {
  const user = await server.signIn();
  await backdateSessions(user, '180 days');
  expect((await requestRefresh(user)).status).toBe(401);
});

test('a refresh whose reply was lost can be repeated', async () => {
  const user = await server.signIn();
  await requestRefresh(user);
  const { body: tokens } = await requestRefresh(user);
  expect(await getAccessStatus(tokens)).toBe(200);
  expect((await requestRefresh(tokens)).status).toBe(200);
});

test('a delayed refresh does not invalidate the tokens from its retry', async () => {
  const user = await server.signIn();
  const { body: tokens } = await requestRefresh(user);
  await requestRefresh(user);
  expect((await requestRefresh(tokens)).status).toBe(200);
});

test.each([
  ['access', getAccessStatus],
  ['refresh', requestRefresh],
])('reuse after the next %s token was used ends the session', async (_kind, presentTokens) => {
  const user = await server.signIn();
  const { body: nextTokens } = await requestRefresh(user);
  await presentTokens(nextTokens);
  expect((await requestRefresh(user)).status).toBe(401);
  expect(await getAccessStatus(nextTokens)).toBe(401);
});

test('signing out ends the tokens and the socket of that session', async () => {
  const user = await server.signIn();
  const socket = await server.openEvents(user);
  await signOut(user);
  expect(await getAccessStatus(user)).toBe(401);
  expect((await requestRefresh(user)).status).toBe(401);
  expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
});

test('signing out leaves other sessions working', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const socket = await server.openEvents(tablet);
  await signOut(phone);
  server.context.events.publish(server.database, [tablet.id], { type: 'ready' });
  await socket.waitForEvent('ready');
  expect(await getAccessStatus(tablet)).toBe(200);
});

test('signing out twice succeeds', async () => {
  const user = await server.signIn();
  await signOut(user);
  expect((await signOut(user)).status).toBe(204);
});

test('signing out everywhere ends every session of that account only', async () => {
  const [phone, stranger] = await Promise.all([server.signIn(), server.signIn()]);
  const tablet = await server.signIn(phone.email);
  const socket = await server.openEvents(tablet);
  await phone.call('signOutEverywhere');
  const statuses = await Promise.all([phone, tablet, stranger].map(getAccessStatus));
  expect(statuses).toEqual([401, 401, 200]);
  expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
});

test.each([
  ['sign_in_codes', `expires_at = 'epoch'`],
  ['sessions', `expires_at = 'epoch'`],
  ['write_counts', `expires_at = 'epoch'`],
  ['rate_limits', 'expire = 1'],
])('the sweep deletes only the expired rows of %s', async (table, expiry) => {
  async function addRows() {
    const { email } = await server.createUser();
    await server.anonymous.call('requestCode', { body: { email } });
  }
  const countRows = () => server.database.execute(`SELECT FROM ${table}`);
  await addRows();
  await sweepSignInDataJob.run(server.context);
  expect(await countRows()).toBeGreaterThan(0);

  await server.database.execute(`UPDATE ${table} SET ${expiry}`);
  await sweepSignInDataJob.run(server.context);
  expect(await countRows()).toBe(0);
});

import { endpoints } from '@wayword/contract/endpoints/all';
import { byteLimits } from '@wayword/contract/limits';
import { SERVER_TIME_HEADER } from '@wayword/contract/server-config';
import { expect, test } from 'vitest';

import { rateLimits } from '../../../services/api/src/domain/rate-limit-table';
import { setUpTestServer } from '../../support/test-server';

const fingerprint = Array(32).fill('AB').join(':');

const server = setUpTestServer({
  environment: {
    TRUST_PROXY: '',
    IOS_APP_ID: 'TEAM123456.app.wayword',
    ANDROID_APP_PACKAGE: 'app.wayword',
    ANDROID_APP_FINGERPRINTS: fingerprint,
  },
});

async function sendRawRequest(path, init?) {
  const response = await fetch(`${server.url}${path}`, init);
  return { status: response.status, ...(await response.json()) };
}

function postRawBody(body, contentType = 'application/json') {
  return sendRawRequest('/auth/code', {
    method: 'POST',
    body,
    headers: { 'content-type': contentType },
  });
}

/** Returns a user who has `remainingCount` writes left in the current window. */
async function createUserNearWriteLimit(remainingCount) {
  const user = await server.createUser();
  await server.database.execute('UPDATE write_counts SET write_count = $2 WHERE user_id = $1', [
    user.id,
    rateLimits.writesPerUser.maxCount - remainingCount,
  ]);
  return user;
}

async function getWriteStatus(user) {
  return (await user.request('updateAccount', { body: {} })).status;
}

test('every endpoint of the contract is served', () => {
  const missing = Object.values(endpoints).filter(
    ({ method, path }) => !server.app.hasRoute({ method, url: path }),
  );
  expect(missing.map(({ method, path }) => `${method} ${path}`)).toEqual([]);
});

test.each([
  ['an unknown path', () => sendRawRequest('/nothing'), 404, 'not_found'],
  ['a malformed path', () => sendRawRequest('/posts/%E0%A4'), 400, 'invalid_request'],
  ['malformed JSON', () => postRawBody('{"email":'), 400, 'invalid_request'],
  ['a missing body', () => postRawBody(''), 400, 'invalid_request'],
  ['XML', () => postRawBody('<email/>', 'text/xml'), 415, 'unsupported_media_type'],
])('%s gets the common error shape', async (_description, sendRequest, status, code) => {
  expect(await sendRequest()).toMatchObject({ status, code, message: expect.any(String) });
});

test('an oversize body is refused with the limit', async () => {
  expect(await postRawBody(JSON.stringify({ email: 'a'.repeat(byteLimits.jsonBody) }))).toEqual({
    status: 413,
    code: 'payload_too_large',
    message: 'The request body can be at most 1 MB.',
  });
});

test('a request that declares JSON and has no body is accepted where none is needed', async () => {
  const user = await server.signIn();
  const headers = { 'content-type': 'application/json' };
  expect((await user.request('signOutEverywhere', { headers })).status).toBe(204);
});

test.each(['GET', 'HEAD'])('%s /healthz exposes the time to other origins', async (method) => {
  const sentAt = Date.now();
  const { headers } = await fetch(`${server.url}/healthz`, { method });
  expect(Number(headers.get(SERVER_TIME_HEADER))).toBeGreaterThanOrEqual(sentAt);
  expect(headers.get('access-control-expose-headers')).toContain(SERVER_TIME_HEADER);
});

test('a preflight allows an authorized PATCH', async () => {
  const { headers } = await fetch(`${server.url}/me`, {
    method: 'OPTIONS',
    headers: {
      origin: 'https://app.example',
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization',
    },
  });
  expect(headers.get('access-control-allow-methods')).toContain('PATCH');
  expect(headers.get('access-control-allow-headers')).toBe('authorization');
});

test('without TRUST_PROXY, X-Forwarded-For does not give a caller new limits', async () => {
  await Promise.all([server.signIn(), server.signIn()]);
  const statement = `SELECT FROM rate_limits WHERE key LIKE 'codes-network:%'`;
  expect(await server.database.execute(statement)).toBe(1);
});

test('concurrent writes stop exactly at the limit', async () => {
  const user = await createUserNearWriteLimit(2);
  const statuses = await Promise.all(Array.from({ length: 5 }, () => getWriteStatus(user)));
  expect(statuses.sort()).toEqual([200, 200, 429, 429, 429]);
});

test('the write limit does not apply to reads', async () => {
  const user = await createUserNearWriteLimit(0);
  expect((await user.request('getAccount')).status).toBe(200);
});

test('the write limit resets when its window ends', async () => {
  const user = await createUserNearWriteLimit(0);
  await server.database.execute(`UPDATE write_counts SET expires_at = 'epoch'`);
  expect(await getWriteStatus(user)).toBe(200);
});

test('the iOS association file claims answer, invite and post links', async () => {
  const { applinks } = await sendRawRequest('/.well-known/apple-app-site-association');
  expect(applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.app.wayword'],
      components: [{ '/': '/a/*' }, { '/': '/i/*' }, { '/': '/p/*' }],
    },
  ]);
});

test('the Android association file names the package and its certificate', async () => {
  const [{ target }] = await (await fetch(`${server.url}/.well-known/assetlinks.json`)).json();
  expect(target).toMatchObject({
    package_name: 'app.wayword',
    sha256_cert_fingerprints: [fingerprint],
  });
});

import { expect, test } from 'vitest';

import { setUpTestServer } from '../../support/test-server';
import { generateClientAddressHeader, generateEmail } from '../../support/users';

const server = setUpTestServer();

function requestCode(email, headers = generateClientAddressHeader()) {
  return server.anonymous.request('requestCode', { body: { email }, headers });
}

function verifyCode(email, code) {
  return server.anonymous.request('verifyCode', { body: { email, code } });
}

async function receiveCode(email = generateEmail()) {
  await requestCode(email);
  const code = server.inbox.getSignInCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function countStatuses(requestCount, sendRequest) {
  const replies = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

function backdateCode(email, interval) {
  return server.database.execute(
    'UPDATE sign_in_codes SET expires_at = expires_at - $2::interval WHERE email = $1',
    [email, interval],
  );
}

test('a first sign-in creates an account without a profile', async () => {
  const { email, code } = await receiveCode();
  const { body } = await verifyCode(email, code);
  expect(body.user).toMatchObject({ email, handle: null, profileComplete: false, points: 0 });
});

test('the address ignores case and outer spaces, and the code ignores inner spaces', async () => {
  const existing = await server.signIn('mia@example.test');
  await requestCode('Mia@Example.test ');
  const code = server.inbox.getSignInCode('mia@example.test');
  const { body } = await verifyCode('mia@example.test', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(body.user.id).toBe(existing.id);
});

test('requesting a code gets the same reply with and without an account', async () => {
  const { email } = await server.createUser();
  for (const address of [email, generateEmail()]) {
    expect(await requestCode(address)).toMatchObject({ status: 204, body: '' });
  }
});

test.each(['mia', 'a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test'])(
  'the address %j is refused beside its field',
  async (email) => {
    const { status, body } = await requestCode(email);
    expect([status, Object.keys(body.fields)]).toEqual([400, ['email']]);
  },
);

test('a code signs in once, even when it is sent several times at once', async () => {
  const { email, code } = await receiveCode();
  expect(await countStatuses(4, () => verifyCode(email, code))).toEqual({ 200: 1, 400: 3 });
});

test('a code does not sign in another address', async () => {
  const [first, second] = [await receiveCode(), await receiveCode()];
  expect((await verifyCode(second.email, first.code)).body.code).toBe('invalid_code');
});

test('a new code replaces the previous one', async () => {
  const previous = await receiveCode();
  const { email, code } = await receiveCode(previous.email);
  expect((await verifyCode(email, previous.code)).status).toBe(400);
  expect((await verifyCode(email, code)).status).toBe(200);
});

test.each([
  ['9 minutes', 200],
  ['10 minutes', 400],
])('a code that is %s old gets %i', async (age, expectedStatus) => {
  const { email, code } = await receiveCode();
  await backdateCode(email, age);
  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i concurrent wrong attempts the right code gets %i', async (count, expectedStatus) => {
  const { email, code, wrongCode } = await receiveCode();
  await countStatuses(count, () => verifyCode(email, wrongCode));
  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test('a code is stored as a hash', async () => {
  const { email, code } = await receiveCode();
  const { code_hash: stored } = await server.database.queryRequired(
    'SELECT code_hash FROM sign_in_codes WHERE email = $1',
    [email],
  );
  expect(stored).toHaveLength(32);
  expect(stored.includes(code)).toBe(false);
});

test('an address gets 5 codes an hour', async () => {
  const email = generateEmail();
  expect(await countStatuses(8, () => requestCode(email))).toEqual({ 204: 5, 429: 3 });
  expect(server.inbox.getMessagesTo(email)).toHaveLength(5);
});

test('a refused request says how long to wait', async () => {
  const email = generateEmail();
  await countStatuses(5, () => requestCode(email));
  const { headers, body } = await requestCode(email);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(3_500);
  expect(body.message).toMatch(/Try again in (60 minutes|1 hour)/);
});

test('an address gets 20 codes a day', async () => {
  const email = generateEmail();
  for (let hour = 0; hour < 5; hour += 1) {
    await countStatuses(6, () => requestCode(email));
    await server.database.execute(`DELETE FROM rate_limits WHERE key LIKE 'codes-hour:%'`);
  }
  expect(server.inbox.getMessagesTo(email)).toHaveLength(20);
});

test('an IPv6 client gets 100 codes an hour across its /64', async () => {
  const counts = await countStatuses(102, (_, index) =>
    requestCode(generateEmail(), { 'x-forwarded-for': `2001:db8:0:7::${index + 1}` }),
  );
  expect(counts).toEqual({ 204: 100, 429: 2 });
});

import { randomUUID } from 'node:crypto';

import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';

import { startIdentityProvider } from '../../../dev/server/identity-provider';
import { startTcpProxy } from '../../support/tcp-proxy';
import { setUpTestServer } from '../../support/test-server';

const provider = await startIdentityProvider({ accounts: [] });
const otherProvider = await startIdentityProvider({ accounts: [] });
const unreachableProvider = await startTcpProxy(provider.settings.issuer);
unreachableProvider.disconnect();
const providerSettings = [
  provider.settings,
  { ...otherProvider.settings, id: 'other' },
  { ...provider.settings, id: 'unreachable', issuer: unreachableProvider.url },
];
const server = setUpTestServer({
  environment: { OIDC_PROVIDERS: JSON.stringify(providerSettings) },
});
afterAll(() => Promise.all([provider.stop(), otherProvider.stop(), unreachableProvider.stop()]));

function exchangeToken(token, providerId = provider.settings.id) {
  return server.anonymous.request('signInWithProvider', { body: { provider: providerId, token } });
}

async function signInWithClaims(claims) {
  const { body } = await exchangeToken(await provider.issueToken({ sub: randomUUID(), ...claims }));
  return body.user;
}

test('the configuration lists every provider', async () => {
  expect((await server.anonymous.call('getConfig')).providers).toEqual(providerSettings);
});

test('a new identity gets an account with its name and verified address', async () => {
  const user = await signInWithClaims({ name: 'Mia', email: 'Mia@A.test', email_verified: true });
  expect(user).toMatchObject({ displayName: 'Mia', email: 'mia@a.test', profileComplete: false });
});

test('a known subject without a name or address gets the same account', async () => {
  const sub = randomUUID();
  const user = await signInWithClaims({
    sub,
    name: 'Jo',
    email: 'jo@a.test',
    email_verified: true,
  });
  expect(await signInWithClaims({ sub })).toEqual(user);
});

test('concurrent first sign-ins create one account', async () => {
  const sub = randomUUID();
  const users = await Promise.all([1, 2, 3].map(() => signInWithClaims({ sub })));
  expect(new Set(users.map(({ id }) => id)).size).toBe(1);
});

test('the same subject at another issuer is another account', async () => {
  const user = await signInWithClaims({ sub: '1001' });
  const { body } = await exchangeToken(await otherProvider.issueToken({ sub: '1001' }), 'other');
  expect(body.user.id).not.toBe(user.id);
});

test.each([true, 'true'])('email_verified %j joins the account of that address', async (flag) => {
  const { id, email, displayName } = await server.createUser();
  const user = await signInWithClaims({ email, email_verified: flag, name: 'Another Name' });
  expect(user).toMatchObject({ id, displayName });
});

test.each([false, 'false', undefined])(
  'an address with email_verified %j is neither matched nor stored',
  async (flag) => {
    const { id, email } = await server.createUser();
    const user = await signInWithClaims({ email, email_verified: flag });
    expect(user.id).not.toBe(id);
    expect(user.email).toBeNull();
  },
);

test.each([
  ['another audience', { aud: 'another-app' }],
  ['another issuer', { iss: 'https://issuer.example' }],
  ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 60 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_description, claims) => {
  const token = await provider.issueToken({ sub: 'mia', ...claims });
  expect((await exchangeToken(token)).status).toBe(401);
});

test('a token signed with another key is refused', async () => {
  const token = await otherProvider.issueToken({ sub: 'mia', iss: provider.settings.issuer });
  expect((await exchangeToken(token)).status).toBe(401);
});

test('a token whose claims were changed is refused', async () => {
  const [header, , signature] = (await provider.issueToken({ sub: 'mia' })).split('.');
  const [, payload] = (await provider.issueToken({ sub: 'jo' })).split('.');
  expect((await exchangeToken([header, payload, signature].join('.'))).status).toBe(401);
});

test('an unsigned token is refused', async () => {
  const claims = decodeJwt(await provider.issueToken({ sub: 'mia' }));
  expect((await exchangeToken(new UnsecuredJWT(claims).encode())).status).toBe(401);
});

test.each([
  ['unlisted', 400],
  ['unreachable', 503],
])('an %s provider gets %i', async (providerId, expectedStatus) => {
  const token = await provider.issueToken({ sub: 'mia' });
  expect((await exchangeToken(token, providerId)).status).toBe(expectedStatus);
});

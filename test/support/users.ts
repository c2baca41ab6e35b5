import { randomBytes, randomInt } from 'node:crypto';

import type { Tokens } from '@wayword/contract/auth';
import type { AccountChanges } from '@wayword/contract/user';

import type { MailInbox } from '../../dev/server/mail-inbox';
import { createApiClient, type ApiClient } from './api-client';

interface ServerAddress {
  url: string;
  inbox: MailInbox;
}

export interface TestSession extends ApiClient, Tokens {
  id: string;
  email: string;
}

export interface TestUser extends TestSession {
  handle: string;
  displayName: string;
}

export type UserOptions = AccountChanges & { email?: string };

export function generateEmail() {
  return `traveller-${randomBytes(6).toString('hex')}@example.test`;
}

/** Test servers trust loopback as a proxy, so this header gives a request its own IP limits. */
export function generateClientAddressHeader() {
  return { 'x-forwarded-for': `198.18.${randomInt(256)}.${randomInt(256)}` };
}

/** Signs in with an e-mailed code. A new address yields an account without a profile. */
export async function signIn(
  { url, inbox }: ServerAddress,
  email = generateEmail(),
): Promise<TestSession> {
  const client = createApiClient(url);
  await client.call('requestCode', { body: { email }, headers: generateClientAddressHeader() });
  const code = inbox.getSignInCode(email);
  const { user, ...tokens } = await client.call('verifyCode', { body: { email, code } });
  return { id: user.id, email, ...tokens, ...createApiClient(url, tokens.accessToken) };
}

/** Signs up through the API and completes Profile setup. */
export async function createUser(
  server: ServerAddress,
  { email, ...profile }: UserOptions = {},
): Promise<TestUser> {
  const session = await signIn(server, email);
  const suffix = randomBytes(4).toString('hex');
  const { handle, displayName } = await session.call('updateAccount', {
    body: { handle: `user_${suffix}`, displayName: `Traveller ${suffix}`, ...profile },
  });
  return { ...session, handle: handle!, displayName: displayName! };
}

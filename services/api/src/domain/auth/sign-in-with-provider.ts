import { emailSchema, type SignInResult } from '@wayword/contract/auth';
import { accountChangesSchema } from '@wayword/contract/user';

import type { Identity } from '../../identity/identity-verifier';
import { findOrInsertUser } from '../../postgres/account/accounts';
import { insertIdentity, lockIdentityUserId } from '../../postgres/auth/social-identities';
import type { Queryable } from '../../postgres/database';
import type { Context } from '../context';
import { createFieldError, DomainError } from '../domain-error';
import { consumeRateLimit } from '../rate-limit';
import { rateLimits } from '../rate-limit-table';
import { startSession } from './start-session';

async function registerIdentity(transaction: Queryable, identity: Identity): Promise<string> {
  const userId = await findOrInsertUser(transaction, {
    email: emailSchema.safeParse(identity.verifiedEmail).data ?? null,
    displayName: accountChangesSchema.shape.displayName.safeParse(identity.name).data,
  });
  await insertIdentity(transaction, identity, userId);
  return userId;
}

/**
 * An identity is matched by issuer and subject. A new one joins an existing account only through
 * an address that the provider has verified; any other address is neither stored nor matched.
 */
export async function signInWithProvider(
  context: Context,
  credentials: { provider: string; token: string },
  clientNetwork: string,
): Promise<SignInResult> {
  const provider = context.settings.oidcProviders.find(({ id }) => id === credentials.provider);
  if (!provider) throw createFieldError('provider', 'That way of signing in isn’t offered here.');
  await consumeRateLimit(context.database, rateLimits.socialSignInsPerNetwork, clientNetwork);

  const identity = await context.identityVerifier.verify(provider, credentials.token);
  if (!identity) {
    throw new DomainError('unauthenticated', 'We couldn’t confirm that sign-in. Please try again.');
  }
  return context.database.transaction(async (transaction) => {
    const userId =
      (await lockIdentityUserId(transaction, identity)) ??
      (await registerIdentity(transaction, identity));
    return startSession(context, transaction, userId);
  });
}

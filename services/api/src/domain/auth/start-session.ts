import { randomUUID } from 'node:crypto';

import type { SignInResult } from '@wayword/contract/auth';

import { lockAccount } from '../../postgres/account/accounts';
import { insertSession } from '../../postgres/auth/sessions';
import type { Queryable } from '../../postgres/database';
import { getAccount } from '../account/get-account';
import type { Context } from '../context';
import { DomainError } from '../domain-error';
import { issueTokens } from './issue-tokens';
import { SESSION_LIFETIME_DAYS } from './sign-in-rules';

/** A suspended account never has a session: the row lock orders this against a suspension. */
export async function startSession(
  context: Context,
  transaction: Queryable,
  userId: string,
): Promise<SignInResult> {
  const account = await lockAccount(transaction, userId);
  if (account?.isSuspended) {
    throw new DomainError(
      'account_suspended',
      `This account is suspended. Write to ${context.settings.contactEmail} if that seems wrong.`,
    );
  }
  const user = await getAccount(context, userId, transaction);
  const session = { id: randomUUID(), userId, currentTokenId: randomUUID() };
  await insertSession(transaction, session, SESSION_LIFETIME_DAYS);
  const tokens = await issueTokens(transaction, {
    id: session.currentTokenId,
    sessionId: session.id,
    parentId: null,
  });
  return { ...tokens, user };
}

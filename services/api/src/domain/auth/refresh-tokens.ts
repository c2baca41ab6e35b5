import { randomUUID } from 'node:crypto';

import type { Tokens } from '@wayword/contract/auth';

import { lockRefreshToken, renewSession } from '../../postgres/auth/sessions';
import type { Context } from '../context';
import { consumeRateLimit } from '../rate-limit';
import { rateLimits } from '../rate-limit-table';
import { hashToken } from '../token';
import { issueTokens } from './issue-tokens';
import { SESSION_LIFETIME_DAYS } from './sign-in-rules';
import { endSession } from './sign-out';
import { createUnauthenticatedError } from './unauthenticated-error';

/**
 * A refresh token works until tokens issued for it are first used, so a lost reply is harmless.
 * Reuse after that means that two parties hold it, and ends the session.
 */
export async function refreshTokens(context: Context, refreshToken: string): Promise<Tokens> {
  const tokens = await context.database.transaction(async (transaction) => {
    const presented = await lockRefreshToken(transaction, hashToken(refreshToken));
    if (!presented) return undefined;
    if (presented.isSuperseded) {
      // Throwing here would roll the deletion back.
      await endSession(context, transaction, presented);
      return undefined;
    }
    const { sessionId, tokenId } = presented;
    await consumeRateLimit(transaction, rateLimits.refreshesPerSession, sessionId);
    await renewSession(transaction, presented, SESSION_LIFETIME_DAYS);
    return issueTokens(transaction, { id: randomUUID(), sessionId, parentId: tokenId });
  });
  if (!tokens) throw createUnauthenticatedError();
  return tokens;
}

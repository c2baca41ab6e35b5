import DataLoader from 'dataloader';

import {
  recordAccessTokenUses,
  type AccessTokenRow,
  type AccessTokenUse,
} from '../../postgres/auth/access-tokens';
import { promoteTokenPair } from '../../postgres/auth/sessions';
import type { Queryable } from '../../postgres/database';
import { RateLimitError } from '../rate-limit';
import { rateLimits } from '../rate-limit-table';
import { hashToken } from '../token';
import { createUnauthenticatedError } from './unauthenticated-error';

interface Caller {
  userId: string;
  sessionId: string;
  hasProfile: boolean;
}

/** Throws `unauthenticated` for a bad token, and `rate_limited` past the user's write limit. */
export type Authenticate = (accessToken: string, options: { isWrite: boolean }) => Promise<Caller>;

/**
 * Every request is checked against the database and nothing is cached, so an ended session fails
 * at once in every process. Requests that arrive in one event loop turn share one statement.
 */
export function createAuthenticator(database: Queryable): Authenticate {
  const { maxCount, windowSeconds } = rateLimits.writesPerUser;
  const loader = new DataLoader<AccessTokenUse, AccessTokenRow | undefined>(
    async (uses) => {
      const rows = await recordAccessTokenUses(database, uses, windowSeconds);
      const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
      return uses.map((_use, index) => rowsByIndex.get(index));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );

  return async (accessToken, { isWrite }) => {
    const token = await loader.load({ accessTokenHash: hashToken(accessToken), isWrite });
    if (!token) throw createUnauthenticatedError();
    if (token.isFirstUse) await promoteTokenPair(database, token.tokenId);
    if (isWrite && (token.writeCount ?? 0) > maxCount) throw new RateLimitError(windowSeconds);
    return token;
  };
}

import type { Tokens } from '@wayword/contract/auth';

import { insertTokenPair, type NewTokenPair } from '../../postgres/auth/sessions';
import type { Queryable } from '../../postgres/database';
import { generateSessionToken, hashToken } from '../token';
import { ACCESS_TOKEN_LIFETIME_MINUTES } from './sign-in-rules';

/** Only the tokens' hashes are stored, so a copy of the database holds no usable token. */
export async function issueTokens(
  transaction: Queryable,
  pair: Pick<NewTokenPair, 'id' | 'sessionId' | 'parentId'>,
): Promise<Tokens> {
  const accessToken = generateSessionToken();
  const refreshToken = generateSessionToken();
  await insertTokenPair(
    transaction,
    { ...pair, accessTokenHash: hashToken(accessToken), refreshTokenHash: hashToken(refreshToken) },
    ACCESS_TOKEN_LIFETIME_MINUTES,
  );
  return { accessToken, refreshToken };
}

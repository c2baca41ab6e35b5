import { hash } from 'node:crypto';

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { PreparedStatement, Queryable } from './database';

/** At most `maxCount` uses per key in a fixed window that starts with the key's first use. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter(database: Queryable, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeType: 'pool',
    storeClient: {
      async query({ values, ...statement }: PreparedStatement & { values: unknown[] }) {
        return { rows: await database.query(statement, values) };
      },
    },
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Keys include e-mail and IP addresses, so only their digests are stored. */
function hashKey(key: string): string {
  return hash('sha256', key, 'base64url');
}

/** Counts one use of `key`. Returns 0 if it is within `limit`, else the seconds until it resets. */
export async function incrementRateLimit(
  database: Queryable,
  limit: RateLimit,
  key: string,
): Promise<number> {
  try {
    await createLimiter(database, limit).consume(hashKey(key));
    return 0;
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    return Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  }
}

export async function decrementRateLimit(
  database: Queryable,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(database, limit).reward(hashKey(key));
}

export async function deleteExpiredRateLimits(database: Queryable): Promise<void> {
  await database.execute('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}

import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { Queryable } from '../postgres/database';
import { incrementRateLimit } from '../postgres/rate-limiter';
import { DomainError } from './domain-error';
import type { RateLimitRule } from './rate-limit-table';

export class RateLimitError extends DomainError {
  readonly retryAfterSeconds: number;

  /** `reason` is a sentence for the user. The time to wait is appended to it. */
  constructor(retryAfterSeconds: number, reason = 'That’s a lot at once.') {
    const delay = formatDistanceStrict(0, retryAfterSeconds * 1000, { roundingMethod: 'ceil' });
    super('rate_limited', `${reason} Try again in ${delay}.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * Counts one use of `key` across all processes and throws `RateLimitError` past `limit`. If
 * `database` is a transaction, the use counts only if it commits.
 */
export async function consumeRateLimit(
  database: Queryable,
  limit: RateLimitRule,
  key: string,
): Promise<void> {
  const retryAfterSeconds = await incrementRateLimit(database, limit, key);
  if (retryAfterSeconds > 0) throw new RateLimitError(retryAfterSeconds, limit.reason);
}

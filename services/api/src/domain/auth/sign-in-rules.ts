import type { RateLimit } from '../../postgres/rate-limiter';

const HOUR_SECONDS = 60 * 60;

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
/** Counted from the session's last refresh. */
export const SESSION_LIFETIME_DAYS = 180;

export const authRateLimits = {
  // High enough for the guests of a hotel, who share one address.
  codesPerNetwork: { name: 'codes-network', maxCount: 100, windowSeconds: HOUR_SECONDS },
  codesPerHour: { name: 'codes-hour', maxCount: 5, windowSeconds: HOUR_SECONDS },
  codesPerDay: { name: 'codes-day', maxCount: 20, windowSeconds: 24 * HOUR_SECONDS },
  socialSignInsPerNetwork: { name: 'social', maxCount: 1_000, windowSeconds: HOUR_SECONDS },
  refreshesPerSession: { name: 'refreshes', maxCount: 600, windowSeconds: HOUR_SECONDS },
  // High enough to replay a full trip's items one request at a time.
  writesPerUser: { name: 'writes', maxCount: 6_000, windowSeconds: 60 },
} satisfies Record<string, RateLimit>;

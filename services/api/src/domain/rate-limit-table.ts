import type { RateLimit } from '../postgres/rate-limiter';

export interface RateLimitRule extends RateLimit {
  /** The first sentence of the error message, which users read. */
  reason?: string;
}

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

function defineHourlyLimit(name: string, maxCount: number, reason?: string): RateLimitRule {
  return { name, maxCount, windowSeconds: HOUR_SECONDS, reason };
}

const CODES_REASON = 'Too many codes were requested.';

export const rateLimits = {
  // High enough for the guests of a hotel, who share one IP address.
  codesPerNetwork: defineHourlyLimit('codes-network', 100, CODES_REASON),
  codesPerHour: defineHourlyLimit('codes-hour', 5, CODES_REASON),
  codesPerDay: {
    name: 'codes-day',
    maxCount: 20,
    windowSeconds: 24 * HOUR_SECONDS,
    reason: CODES_REASON,
  },
  socialSignInsPerNetwork: defineHourlyLimit('social-sign-ins', 1_000),
  refreshesPerSession: defineHourlyLimit('refreshes', 600),
  // High enough to replay a full trip's items one request at a time.
  writesPerUser: { name: 'writes', maxCount: 6_000, windowSeconds: MINUTE_SECONDS },
  // High enough for three guides with the maximum number of photos, queued offline.
  photoUploadsPerUser: defineHourlyLimit('photo-uploads', 1_000),
  linkPreviewsPerUser: {
    name: 'link-previews',
    maxCount: 120,
    windowSeconds: 10 * MINUTE_SECONDS,
    reason: 'That’s a lot of links.',
  },
  importsPerUser: defineHourlyLimit('imports', 200, 'That’s a lot of files.'),
  reportsPerUser: defineHourlyLimit('reports', 60, 'You’ve sent a lot of reports.'),
  exportsPerUser: defineHourlyLimit('exports', 10, 'You’ve just downloaded your data.'),
} satisfies Record<string, RateLimitRule>;

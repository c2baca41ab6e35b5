import { deleteExpiredWriteCounts } from '../../postgres/auth/access-tokens';
import { deleteExpiredSessions } from '../../postgres/auth/sessions';
import { deleteExpiredSignInCodes } from '../../postgres/auth/sign-in-codes';
import { deleteExpiredRateLimits } from '../../postgres/rate-limiter';
import type { Job } from '../context';
import { SESSION_LIFETIME_DAYS } from './sign-in-rules';

/** Only reclaims space: every read checks expiry itself. */
export const sweepSignInDataJob: Job = {
  name: 'sweep-sign-in-data',
  cron: '17 * * * *',
  async run({ database }) {
    await deleteExpiredSignInCodes(database);
    await deleteExpiredSessions(database, SESSION_LIFETIME_DAYS);
    await deleteExpiredRateLimits(database);
    await deleteExpiredWriteCounts(database);
  },
};

import { sweepSignInDataJob } from '../domain/auth/sweep-sign-in-data';
import type { Job } from '../domain/context';

/** Every job that a worker can run. */
export const jobList: Job<unknown>[] = [
  // One job per line.
  sweepSignInDataJob,
];

import { mailMissedAnswersJob } from '../domain/answer/mail-missed-answers';
import { sweepSignInDataJob } from '../domain/auth/sweep-sign-in-data';
import type { Job } from '../domain/context';
import { purgeMediaJob } from '../domain/photo/purge-media';
import { sweepUnusedPhotosJob } from '../domain/photo/sweep-unused-photos';

/** Every job that a worker can run. */
export const jobList: Job<unknown>[] = [
  // One job per line.
  mailMissedAnswersJob,
  purgeMediaJob,
  sweepUnusedPhotosJob,
  sweepSignInDataJob,
];

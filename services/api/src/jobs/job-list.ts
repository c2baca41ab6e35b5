import { mailMissedAnswersJob } from '../domain/answer/mail-missed-answers';
import { sweepSignInDataJob } from '../domain/auth/sweep-sign-in-data';
import type { Job } from '../domain/context';
import { fillItemPreviewJob } from '../domain/link-preview/fill-item-preview';
import { purgeMediaJob } from '../domain/photo/purge-media';
import { sweepUnusedPhotosJob } from '../domain/photo/sweep-unused-photos';
import { sweepRemovedItemsJob } from '../domain/trip-item/sweep-removed-items';
import { recoverJobsJob } from './recover-jobs';

/** Every job that a worker can run. */
export const jobList: Job<unknown>[] = [
  mailMissedAnswersJob,
  fillItemPreviewJob,
  purgeMediaJob,
  sweepRemovedItemsJob,
  sweepUnusedPhotosJob,
  sweepSignInDataJob,
  recoverJobsJob,
];

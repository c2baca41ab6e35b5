import type { Job } from '../domain/context';
import { unlockAbandonedJobs } from '../postgres/job-queue';

const MAX_JOB_DURATION_MINUTES = 15;

/** Requeues the jobs of a killed process, which would otherwise stay locked for four hours. */
export const recoverJobsJob: Job = {
  name: 'recover-jobs',
  cron: '*/5 * * * *',
  run: ({ database }) => unlockAbandonedJobs(database, MAX_JOB_DURATION_MINUTES),
};

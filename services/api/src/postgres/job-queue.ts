import type { Queryable } from './database';

export interface JobDefinition<Context, Payload> {
  /** Stored with each queued job, so it must stay the same across releases. */
  name: string;
  /** Crontab pattern in UTC, for a job that also runs on a schedule. */
  cron?: string;
  /** Runs at least once, and again with backoff if it throws, so it must be idempotent. */
  run(context: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  delayMs?: number;
  /** Among the jobs that are due, those with a lower number run first. The default is 0. */
  priority?: number;
}

/** Queues `job`. Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Context, Payload>(
  database: Queryable,
  job: JobDefinition<Context, Payload>,
  payload: Payload,
  { delayMs = 0, priority = 0 }: EnqueueOptions = {},
): Promise<void> {
  await database.execute(
    `SELECT FROM graphile_worker.add_job(
       $1, $2::json,
       run_at => now() + $3 * interval '1 millisecond',
       priority => $4
     )`,
    [job.name, JSON.stringify(payload ?? {}), delayMs, priority],
  );
}

/** Releases the jobs of every worker pool that has held one for longer than `maxAgeMinutes`. */
export async function unlockAbandonedJobs(
  database: Queryable,
  maxAgeMinutes: number,
): Promise<void> {
  await database.execute(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by FROM graphile_worker.jobs
       WHERE locked_at < now() - make_interval(mins => $1)
     ))`,
    [maxAgeMinutes],
  );
}

import { setTimeout as sleep } from 'node:timers/promises';

import type { Queryable } from '../../services/api/src/postgres/database';

const POLL_INTERVAL_MS = 20;

/** Makes every queued job due, delayed ones too, and waits until the workers have run them all. */
export async function runQueuedJobs(database: Queryable) {
  const { startedAt } = await database.queryRequired<{ startedAt: string }>(
    'SELECT now() AS "startedAt"',
  );
  for (;;) {
    const jobs = await database.query<{ id: number; error: string | null }>(
      `SELECT id, CASE WHEN attempts > 2 AND updated_at > $1 THEN last_error END AS error
       FROM graphile_worker.jobs`,
      [startedAt],
    );
    if (jobs.length === 0) return;
    const failedJob = jobs.find(({ error }) => error !== null);
    if (failedJob) throw new Error(`A job keeps failing: ${failedJob.error}`);

    await database.execute('SELECT FROM graphile_worker.reschedule_jobs($1, run_at => now())', [
      jobs.map(({ id }) => id),
    ]);
    // Wakes the workers, which otherwise poll every two seconds.
    await database.execute(`SELECT pg_notify('jobs:insert', '{"count":2}')`);
    await sleep(POLL_INTERVAL_MS);
  }
}

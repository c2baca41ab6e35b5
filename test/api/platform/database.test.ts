import { expect, test } from 'vitest';

import { sweepSignInDataJob } from '../../../services/api/src/domain/auth/sweep-sign-in-data';
import { recoverJobsJob } from '../../../services/api/src/jobs/recover-jobs';
import { createDatabase, prepareStatement } from '../../../services/api/src/postgres/database';
import { enqueueJob } from '../../../services/api/src/postgres/job-queue';
import { ServiceUnavailableError } from '../../../services/api/src/service-unavailable-error';
import { waitForBlockedStatement } from '../../support/stall-write';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function enqueueDelayedJob(database) {
  return enqueueJob(database, sweepSignInDataJob, undefined, { delayMs: 600_000 });
}

function countDelayedJobs() {
  return server.database.execute('SELECT FROM graphile_worker.jobs WHERE run_at > now()');
}

test('dates, instants and counts arrive in the form that replies use', async () => {
  const row = await server.database.queryOne(
    `SELECT date '2027-05-03' AS day, timestamptz '2027-05-03 01:30+05:30' AS instant, count(*)`,
  );
  expect(row).toEqual({ day: '2027-05-03', instant: '2027-05-02T20:00:00.000Z', count: 1 });
});

test('a job queued in a transaction that rolls back does not exist', async () => {
  const failedWrite = server.database.transaction(async (transaction) => {
    await enqueueDelayedJob(transaction);
    throw new Error('Refused');
  });
  await expect(failedWrite).rejects.toThrow('Refused');
  expect(await countDelayedJobs()).toBe(0);
});

test('a job that a killed process left locked is run again', async () => {
  await enqueueDelayedJob(server.database);
  await server.database.execute(
    `UPDATE graphile_worker._private_jobs
     SET locked_by = 'killed', locked_at = now() - interval '16 minutes' WHERE run_at > now()`,
  );
  await recoverJobsJob.run(server.context);
  await server.runJobs();
  expect(await countDelayedJobs()).toBe(0);
});

test('a statement that outlasts its timeout reports the database as unavailable', async () => {
  const statement = prepareStatement('SELECT pg_sleep(1)', 10);
  await expect(server.database.execute(statement)).rejects.toThrow(ServiceUnavailableError);
});

test('a deadlocked transaction runs again, and only its last callbacks are called', async () => {
  const committedAttempts = [];
  let attemptCount = 0;
  await server.database.transaction(async (transaction) => {
    const attempt = (attemptCount += 1);
    transaction.afterCommit(() => committedAttempts.push(attempt));
    if (attempt === 1) await transaction.execute('DO $$ BEGIN RAISE deadlock_detected; END $$');
  });
  expect(committedAttempts).toEqual([2]);
});

test('a deadlocked statement outside a transaction runs again', async () => {
  const { pendingResults } = await server.database.transaction(async (transaction) => {
    await transaction.execute('SELECT pg_advisory_xact_lock(1)');
    const statement = 'SELECT pg_advisory_xact_lock(2), pg_advisory_xact_lock(1)';
    const pendingResults = Promise.allSettled([server.database.execute(statement)]);
    // PostgreSQL aborts the session that has waited longest.
    await waitForBlockedStatement(server.database);
    await transaction.execute('SELECT pg_advisory_xact_lock(2)');
    return { pendingResults };
  });
  expect(await pendingResults).toMatchObject([{ status: 'fulfilled' }]);
});

test('options in DATABASE_URL are applied without replacing the UTC time zone', async () => {
  const url = new URL(server.services.databaseUrl);
  url.searchParams.set('options', '-c TimeZone=Asia/Tokyo -c work_mem=5MB');
  const database = createDatabase(url.href, 1, server.context.logger);
  const settings = await database.queryOne(
    `SELECT current_setting('TimeZone') AS zone, current_setting('work_mem') AS memory`,
  );
  await database.close();
  expect(settings).toEqual({ zone: 'UTC', memory: '5MB' });
});

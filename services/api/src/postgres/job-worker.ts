import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type RunnerOptions,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Logger } from 'pino';

import { createPool, RESPONSE_TIMEOUT_MS } from './connection';
import type { JobDefinition } from './job-queue';

const CONCURRENCY = 2;
const RESTART_DELAY_MS = 1_000;

interface JobWorker {
  /** Waits for running jobs, then closes the worker's connections. */
  stop(): Promise<void>;
}

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (['error', 'warning'].includes(level)) logger.warn(message);
    else logger.debug(message);
  });
}

export async function migrateJobSchema(databaseUrl: string, logger: Logger): Promise<void> {
  const pgPool = createPool(databaseUrl, logger, { max: 1 });
  try {
    await runMigrations({ pgPool, logger: createWorkerLogger(logger) });
  } finally {
    await pgPool.end();
  }
}

function waitBeforeRestart(): Promise<void> {
  return sleep(RESTART_DELAY_MS, undefined, { ref: false });
}

/** Runs a worker pool until `stopRequested` resolves or the pool loses the database. */
async function runUntilInterrupted(
  options: RunnerOptions,
  stopRequested: Promise<unknown>,
  onPoolCreated: (poolId: string) => void,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => onPoolCreated(workerPool.id));
  // The failed statement may have locked a job that no worker received. The delay lets a pending
  // LISTEN fail first: stopping the pool before then releases that connection twice.
  const fetchFailed = once(events, 'worker:getJob:error').then(waitBeforeRestart);
  const runner = await run({ ...options, events });
  const exited = Promise.allSettled([runner.promise]);
  await Promise.race([stopRequested, fetchFailed, exited]);
  await Promise.allSettled([runner.stop(), exited]);
}

/**
 * Runs queued and scheduled `jobs`. Across all processes, each is taken by one worker. After a
 * database outage, the worker pool is replaced and the jobs that it had locked are released.
 */
export function startJobWorker<Context>(
  databaseUrl: string,
  logger: Logger,
  jobs: JobDefinition<Context, unknown>[],
  context: Context,
): JobWorker {
  const taskList: TaskList = {};
  for (const job of jobs) taskList[job.name] = (payload) => job.run(context, payload);
  const cronItems = jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : []));
  const options: RunnerOptions = {
    taskList,
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  const shutdown = new AbortController();

  async function superviseWorkerPool({ signal }: AbortController): Promise<void> {
    const stopRequested = once(signal, 'abort');
    let previousPoolIds: string[] = [];
    while (!signal.aborted) {
      const pgPool = createPool(databaseUrl, logger, {
        // The additional connection listens for new jobs.
        max: CONCURRENCY + 1,
        query_timeout: RESPONSE_TIMEOUT_MS,
      });
      try {
        await pgPool.query('SELECT graphile_worker.force_unlock_workers($1)', [previousPoolIds]);
        await runUntilInterrupted(
          { ...options, pgPool },
          stopRequested,
          (poolId) => (previousPoolIds = [poolId]),
        );
      } catch (error) {
        logger.debug({ err: error }, 'Job worker failed to start');
      }
      await pgPool.end();
      await Promise.race([stopRequested, waitBeforeRestart()]);
    }
  }

  const supervision = superviseWorkerPool(shutdown);
  return {
    stop() {
      shutdown.abort();
      return supervision;
    },
  };
}

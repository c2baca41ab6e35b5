import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type TaskList,
} from 'graphile-worker';
import type { Logger } from 'pino';

import { createPool } from './connection';
import type { JobDefinition } from './job-queue';

const CONCURRENCY = 2;

export interface JobWorker {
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

/** Runs queued and scheduled `jobs`. Across all processes, each is taken by one worker. */
export async function startJobWorker<Context>(
  databaseUrl: string,
  logger: Logger,
  jobs: JobDefinition<Context, unknown>[],
  context: Context,
): Promise<JobWorker> {
  const taskList: TaskList = {};
  for (const job of jobs) taskList[job.name] = (payload) => job.run(context, payload);
  const cronItems = jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : []));

  // The additional connection listens for new jobs.
  const pgPool = createPool(databaseUrl, logger, { max: CONCURRENCY + 1 });
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}

import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { closeContext, createContext } from './create-context';
import type { Adapters, Context } from './domain/context';
import { buildApp } from './http/build-app';
import { jobList } from './jobs/job-list';
import { createLogger } from './logger';
import { startJobWorker } from './postgres/job-worker';
import { migrateDatabase } from './postgres/migrate';
import type { Settings } from './settings';
import { StartupError } from './startup-error';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface ServerOptions {
  settings: Settings;
  adapters: Adapters;
  /** Adds the routes that lead to the web app: / and /app/. */
  addWebAppRoutes?: (app: FastifyInstance) => void;
  logger?: Logger;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
  port: number;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  await app.ready();
  await app.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${cause.code}). Free the port, or change HOST or PORT.`,
      { cause },
    );
  });
  return (app.server.address() as AddressInfo).port;
}

async function closeApp(app: FastifyInstance): Promise<void> {
  const timeout = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // Closing drops only the connections that are idle then. The others go idle after their reply.
  const interval = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close();
  clearInterval(interval);
  clearTimeout(timeout);
}

/** Migrates the database, then starts the job worker and the HTTP server. */
export async function startServer(options: ServerOptions): Promise<Server> {
  const { settings, adapters, addWebAppRoutes, logger = createLogger(settings.logLevel) } = options;
  await migrateDatabase(settings.databaseUrl, logger);

  const context = createContext(settings, adapters, logger);
  const app = buildApp(context);
  addWebAppRoutes?.(app);
  const worker = startJobWorker(settings.databaseUrl, logger, jobList, context);

  async function stop(): Promise<void> {
    await Promise.all([closeApp(app), worker.stop()]);
    await closeContext(context);
  }

  try {
    return { app, context, port: await listen(app, settings), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

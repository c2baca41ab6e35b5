import { userInfo } from 'node:os';

import pg from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '../startup-error';

/** Shorter than the app's 15 s request timeout, so that the caller receives the 503. */
export const RESPONSE_TIMEOUT_MS = 10_000;

/** JIT compilation is off, because it takes longer than any of our queries runs. */
const SESSION_OPTIONS = '-c TimeZone=UTC -c DateStyle=ISO -c jit=off';

/** Options for every connection. As in psql, the role defaults to the operating system user. */
export function buildConnectionConfig(databaseUrl: string, extraOptions?: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  // pg would use the URL's `options` instead of ours.
  const urlOptions = url.searchParams.get('options');
  url.searchParams.delete('options');
  return {
    connectionString: url.href,
    application_name: 'wayword',
    connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    options: [urlOptions, SESSION_OPTIONS, extraOptions].filter(Boolean).join(' '),
  };
}

/** Creates a pool that outlives lost connections: it discards them and reconnects on demand. */
export function createPool(databaseUrl: string, logger: Logger, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...config, ...buildConnectionConfig(databaseUrl, config.options) });
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'PostgreSQL connection lost'));
  });
  // The pool re-emits the errors of idle clients, which the listener above has already logged.
  pool.on('error', () => {});
  return pool;
}

/** Runs start-up `work` on a dedicated connection. Throws `StartupError` if it cannot connect. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(buildConnectionConfig(databaseUrl));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:port/database.',
      { cause },
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

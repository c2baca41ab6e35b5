import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

import { buildConnectionConfig } from './connection';
import { prepareStatement, type Queryable } from './database';

const CHANNEL_NAME = 'wayword_events';
const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10_000;

const notifyStatement = prepareStatement(
  `SELECT FROM unnest($1::text[]) AS payload, pg_notify('${CHANNEL_NAME}', payload)`,
);

interface ChannelHandlers {
  onPayload(payload: string): void;
  /** Payloads sent while the connection was down are lost. A rejection forces another reconnect. */
  onReconnect(): Promise<void>;
}

export interface ChannelListener {
  stop(): Promise<void>;
}

/** Sends `payloads`, each under 8,000 bytes, to every listening process. */
export async function notifyChannel(database: Queryable, payloads: string[]): Promise<void> {
  await database.execute(notifyStatement, [payloads]);
}

/** Listens on a dedicated connection, which is replaced whenever it fails or stops responding. */
export async function listenToChannel(
  databaseUrl: string,
  logger: Logger,
  handlers: ChannelHandlers,
): Promise<ChannelListener> {
  let isStopped = false;
  let client: pg.Client;
  let heartbeat: AbortController;

  async function connect(): Promise<void> {
    const controller = new AbortController();
    heartbeat = controller;
    client = new pg.Client({
      ...buildConnectionConfig(databaseUrl),
      query_timeout: HEARTBEAT_INTERVAL_MS,
    });
    client.on('error', (error) => controller.abort(error));
    client.on('notification', ({ payload }) => payload && handlers.onPayload(payload));
    await client.connect();
    await client.query(`LISTEN ${CHANNEL_NAME}`);
  }

  async function waitForDisconnect(): Promise<void> {
    try {
      while (!isStopped) {
        await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal: heartbeat.signal });
        await client.query('SELECT 1');
      }
    } catch (error) {
      if (!isStopped) logger.warn({ err: error }, 'Event listener disconnected');
    }
    await client.end();
  }

  async function reconnect(): Promise<void> {
    while (!isStopped) {
      try {
        await connect();
        await handlers.onReconnect();
        logger.info('Event listener reconnected');
        return;
      } catch {
        await client.end();
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  async function superviseConnection(): Promise<void> {
    await waitForDisconnect();
    while (!isStopped) {
      await reconnect();
      await waitForDisconnect();
    }
  }

  await connect();
  const supervision = superviseConnection();
  return {
    async stop() {
      isStopped = true;
      heartbeat.abort();
      await supervision;
    },
  };
}

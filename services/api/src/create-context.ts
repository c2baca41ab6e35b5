import type { Logger } from 'pino';

import type { Adapters, Context } from './domain/context';
import { createEventPublisher } from './events/event-publisher';
import { createDatabase } from './postgres/database';
import type { Settings } from './settings';

export function createContext(settings: Settings, adapters: Adapters, logger: Logger): Context {
  const database = createDatabase(settings.databaseUrl, settings.databasePoolSize, logger);
  const events = createEventPublisher(database, logger);
  return { ...adapters, settings, logger, database, events };
}

/** Sends the pending events, then closes the connection pool. */
export async function closeContext({ events, database }: Context): Promise<void> {
  await events.flush();
  await database.close();
}

import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

import { withConnection } from './connection';
import { migrateJobSchema } from './job-worker';

const migrationsDirectory = fileURLToPath(new URL('./migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes processes that start concurrently. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // One lock covers both schemas. Closing the connection releases it.
    await client.query(`SELECT pg_advisory_lock(hashtext('wayword.migrations'))`);
    await migrateJobSchema(databaseUrl, logger);
    const applied = await runner({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    for (const { name } of applied) logger.info({ migration: name }, 'Migration applied');
  });
}

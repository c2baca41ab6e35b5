import pg from 'pg';

import { withConnection } from '../../services/api/src/postgres/connection';
import { StartupError } from '../../services/api/src/startup-error';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/wayword_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `name` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `work` in the server's `postgres` database, from which others are created and dropped. */
export function withMaintenanceConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return withConnection(replaceDatabaseName(databaseUrl, 'postgres'), work);
}

/** Creates the database of `databaseUrl` as a copy of `templateName`, unless it exists. */
export async function ensureDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceConnection(databaseUrl, async (client) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount) return;
    await client
      .query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)}
         TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
      )
      .catch((cause: Error) => {
        throw new StartupError(
          `Cannot create the database "${name}" (${cause.message}). Its role needs CREATEDB.`,
          { cause },
        );
      });
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await withMaintenanceConnection(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}

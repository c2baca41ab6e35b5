import { randomBytes } from 'node:crypto';

import {
  DEFAULT_DATABASE_URL,
  dropDatabase,
  ensureDatabase,
  getDatabaseName,
  replaceDatabaseName,
  withMaintenanceConnection,
} from '../../dev/server/database';
import { loadEnvironment } from '../../services/api/src/environment';
import { createLogger } from '../../services/api/src/logger';
import { migrateDatabase } from '../../services/api/src/postgres/migrate';

function appendRandomSuffix(name: string) {
  return `${name}_${randomBytes(4).toString('hex')}`;
}

/**
 * Creates the migrated template of one test run and exports its URL to the workers. Returns a
 * function that drops the template and every database created from it.
 */
export async function createTemplateDatabase() {
  const serverUrl = loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL;
  const templateName = appendRandomSuffix('wayword_test');
  const templateUrl = replaceDatabaseName(serverUrl, templateName);

  async function dropTestDatabases() {
    const { rows } = await withMaintenanceConnection(serverUrl, (client) =>
      client.query('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [
        templateName,
      ]),
    );
    for (const { datname } of rows) await dropDatabase(replaceDatabaseName(serverUrl, datname));
  }

  await ensureDatabase(templateUrl);
  try {
    await migrateDatabase(templateUrl, createLogger('silent'));
  } catch (error) {
    await dropTestDatabases();
    throw error;
  }
  process.env.TEST_TEMPLATE_DATABASE_URL = templateUrl;
  return dropTestDatabases;
}

/** Creates a database that is dropped when the test run ends, and returns its URL. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const templateUrl = process.env.TEST_TEMPLATE_DATABASE_URL;
  if (!templateUrl) throw new Error('The global setup has not created the template database');
  const templateName = getDatabaseName(templateUrl);
  const databaseUrl = replaceDatabaseName(templateUrl, appendRandomSuffix(templateName));
  await ensureDatabase(databaseUrl, isMigrated ? templateName : undefined);
  return databaseUrl;
}

import { RESPONSE_TIMEOUT_MS } from './connection';
import { prepareStatement, type Queryable } from './database';

const pingStatement = prepareStatement('SELECT 1', RESPONSE_TIMEOUT_MS);

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.execute(pingStatement);
}

import type { Queryable } from './database';

export async function insertDeletedIds(database: Queryable, ids: string[]): Promise<void> {
  await database.execute(
    'INSERT INTO deleted_ids (id) SELECT unnest($1::uuid[]) ON CONFLICT DO NOTHING',
    [ids],
  );
}

export async function isDeletedId(database: Queryable, id: string): Promise<boolean> {
  return (await database.execute('SELECT FROM deleted_ids WHERE id = $1', [id])) === 1;
}

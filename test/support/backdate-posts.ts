import { indexAccount } from '../../services/api/src/postgres/search/indexing';
import type { TestServer } from './test-server';

/** Gives every post of `author` the timestamp `createdAt`. */
export function backdatePosts(server: TestServer, author: { id: string }, createdAt: Date) {
  return server.database.transaction(async (transaction) => {
    await transaction.execute('UPDATE posts SET created_at = $2 WHERE author_id = $1', [
      author.id,
      createdAt,
    ]);
    await indexAccount(transaction, author.id);
  });
}

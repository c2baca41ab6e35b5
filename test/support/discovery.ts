import { indexAccount } from '../../services/api/src/postgres/search/indexing';
import type { ApiClient, ApiInput, OperationId } from './api-client';
import { createTip } from './posts';
import type { TestServer } from './test-server';
import { buildItem, createTrip } from './trips';

type Identified = { id: string };

export function follow(follower: ApiClient, { id }: Identified) {
  return follower.call('followUser', { params: { id } });
}

export function block(blocker: ApiClient, { id }: Identified) {
  return blocker.call('blockUser', { params: { id } });
}

export function getIds(items: Identified[]) {
  return items.map((item) => item.id);
}

export function createUsers(server: TestServer, count: number) {
  return Promise.all(Array.from({ length: count }, () => server.createUser()));
}

/** Publishes `count` tips, and returns them oldest first. */
export async function createTips(author: ApiClient, count: number, fields?: object) {
  const tips = [];
  for (let index = 0; index < count; index++) tips.push(await createTip(author, fields));
  return tips;
}

/** Saves `posts` into a past trip, whose destination does not affect recommendations. */
export async function savePosts(saver: ApiClient, posts: Identified[]) {
  const dates = { startDate: '2020-01-01', endDate: '2020-01-02' };
  const trip = await createTrip(saver, dates);
  const items = posts.map(({ id }) => buildItem({ sourceType: 'post', sourceId: id }));
  await saver.call('addItems', { params: { id: trip.id }, body: { items } });
}

/** Reads a list to its end. `afterFirstPage` runs between the first and the second request. */
export async function readAllPages(
  viewer: ApiClient,
  operationId: OperationId,
  input: ApiInput,
  afterFirstPage?: () => Promise<unknown>,
) {
  const pages = [];
  let cursor;
  do {
    const page: any = await viewer.call(operationId, {
      ...input,
      query: { ...input.query, cursor },
    });
    if (pages.length === 0) await afterFirstPage?.();
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return {
    pages,
    pageSizes: pages.map((page) => page.items.length),
    ids: pages.flatMap((page) => getIds(page.items)),
  };
}

/** Gives every post of `author` the timestamp `createdAt`. */
export function backdatePosts(server: TestServer, author: Identified, createdAt: Date) {
  return server.database.transaction(async (transaction) => {
    await transaction.execute('UPDATE posts SET created_at = $2 WHERE author_id = $1', [
      author.id,
      createdAt,
    ]);
    await indexAccount(transaction, author.id);
  });
}

export function setSuspended(server: TestServer, user: Identified, isSuspended: boolean) {
  return server.database.transaction(async (transaction) => {
    await transaction.execute('UPDATE users SET suspended_at = $2 WHERE id = $1', [
      user.id,
      isSuspended ? new Date() : null,
    ]);
    await indexAccount(transaction, user.id);
  });
}

/** Feeds and search read everybody's posts, so each of their tests starts with no accounts. */
export async function deleteAllUsers(server: TestServer) {
  await server.database.execute('DELETE FROM users');
}

import { setSuspension } from '../../services/api/src/domain/moderation/set-suspension';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';

export function followUser(follower: ApiClient, { id }: { id: string }) {
  return follower.call('followUser', { params: { id } });
}

export function blockUser(blocker: ApiClient, { id }: { id: string }) {
  return blocker.call('blockUser', { params: { id } });
}

export function createUsers(server: TestServer, count: number) {
  return Promise.all(Array.from({ length: count }, () => server.createUser()));
}

export function setSuspended(server: TestServer, user: { handle: string }, isSuspended: boolean) {
  return setSuspension(server.context, user.handle, isSuspended);
}

/** Feeds and search read every user's posts, so each of their tests starts with no accounts. */
export async function deleteAllUsers(server: TestServer) {
  await server.database.execute('DELETE FROM users');
}

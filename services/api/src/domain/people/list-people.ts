import type { Page } from '@wayword/contract/page';
import type { Person, UserSummary } from '@wayword/contract/user';

import { readBlockedUsers } from '../../postgres/people/blocks';
import { readFollowList, type FollowList } from '../../postgres/people/follows';
import { mapUserSummary } from '../../postgres/user-summary';
import type { Context } from '../context';
import { buildPage, decodeKeyset } from '../cursor';
import { assertPersonVisible, mapPerson } from './person';

export async function listFollows(
  { database, settings }: Context,
  viewerId: string,
  userId: string,
  list: FollowList,
  cursor: string | undefined,
): Promise<Page<Person>> {
  await assertPersonVisible(database, viewerId, userId);
  const rows = await readFollowList(database, viewerId, userId, list, decodeKeyset(cursor));
  return buildPage(rows, (row) => mapPerson(settings.publicUrl, row, null));
}

/** Lists only the viewer's own blocks: nobody learns who has blocked them. */
export async function listBlockedUsers(
  { database, settings }: Context,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const rows = await readBlockedUsers(database, viewerId, decodeKeyset(cursor));
  return buildPage(rows, (row) => mapUserSummary(settings.publicUrl, row));
}

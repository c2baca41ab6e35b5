import type { Profile } from '@wayword/contract/user';

import { readProfile } from '../../postgres/people/profiles';
import { mapUserSummary } from '../../postgres/user-summary';
import type { Context } from '../context';
import { createPersonNotFoundError } from './person';

export async function getProfile(
  context: Context,
  viewerId: string,
  userId: string,
): Promise<Profile> {
  const row = await readProfile(context.database, viewerId, userId);
  if (!row) throw createPersonNotFoundError();
  return {
    ...mapUserSummary(context.settings.publicUrl, row),
    bio: row.bio,
    homeCity: row.homeCity,
    points: row.points,
    followerCount: row.followerCount,
    followingCount: row.followingCount,
    createdAt: row.createdAt,
    isFollowing: row.isFollowing,
  };
}

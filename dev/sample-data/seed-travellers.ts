import { updateAccount } from '../../services/api/src/domain/account/update-account';
import type { Context } from '../../services/api/src/domain/context';
import { followUser } from '../../services/api/src/domain/people/follow-user';
import { findOrInsertUser } from '../../services/api/src/postgres/account/accounts';
import { sampleFollowees, sampleTravellers, type TravellerKey } from './travellers';

export type UserIds = Record<TravellerKey, string>;

export async function seedTravellers(context: Context): Promise<UserIds> {
  const userIds = {} as UserIds;
  for (const { key, email, ...profile } of sampleTravellers) {
    userIds[key] = await findOrInsertUser(context.database, { email });
    await updateAccount(context, userIds[key], profile);
  }
  for (const { key } of sampleTravellers) {
    for (const followee of sampleFollowees[key]) {
      await followUser(context, userIds[key], userIds[followee]);
    }
  }
  return userIds;
}

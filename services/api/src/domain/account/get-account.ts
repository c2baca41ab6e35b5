import type { Account } from '@wayword/contract/user';

import { findAccount } from '../../postgres/account/accounts';
import type { Queryable } from '../../postgres/database';
import { buildAvatarUrl } from '../../postgres/user-summary';
import { createUnauthenticatedError } from '../auth/unauthenticated-error';
import type { Context } from '../context';

/** The result holds the e-mail address, so it is only ever sent to `userId`. */
export async function getAccount(
  context: Context,
  userId: string,
  database: Queryable = context.database,
): Promise<Account> {
  const row = await findAccount(database, userId);
  if (!row) throw createUnauthenticatedError();
  const { avatarKey, ...account } = row;
  return { ...account, avatarUrl: buildAvatarUrl(context.settings.publicUrl, avatarKey) };
}

import type { Account, AccountChanges } from '@wayword/contract/user';

import { lockAccount, updateAccountRow } from '../../postgres/account/accounts';
import type { Queryable } from '../../postgres/database';
import { isUniqueViolation } from '../../postgres/errors';
import { lockOwnPhotos } from '../../postgres/photos/photos';
import { indexProfile } from '../../postgres/search/indexing';
import type { Context } from '../context';
import { createFieldError } from '../domain-error';
import { releasePhotos } from '../photo/release-photos';
import { getAccount } from './get-account';

async function resolveAvatarKey(
  transaction: Queryable,
  userId: string,
  photoId: string,
): Promise<string> {
  const [photo] = await lockOwnPhotos(transaction, userId, [photoId]);
  if (!photo) throw createFieldError('avatarPhotoId', 'That photo isn’t one of yours.');
  return photo.storageKey;
}

/** A handle belongs to one user. An avatar is the user's own photo, deleted when replaced. */
export function updateAccount(
  context: Context,
  userId: string,
  { avatarPhotoId, ...changes }: AccountChanges,
): Promise<Account> {
  return context.database.transaction(async (transaction) => {
    const previous = await lockAccount(transaction, userId);
    const avatarKey = avatarPhotoId && (await resolveAvatarKey(transaction, userId, avatarPhotoId));
    try {
      await updateAccountRow(transaction, userId, { ...changes, avatarKey });
    } catch (error) {
      if (!isUniqueViolation(error, 'users_handle_key')) throw error;
      throw createFieldError('handle', 'That handle is taken. Try another.', 'handle_taken');
    }
    if (changes.handle || changes.displayName) await indexProfile(transaction, userId);
    if (avatarKey !== undefined && previous?.avatarKey) {
      await releasePhotos(transaction, [previous.avatarKey]);
    }
    return getAccount(context, userId, transaction);
  });
}

import type { Account, AccountChanges } from '@wayword/contract/user';

import { lockOwnedPhotoKey, updateAccountRow } from '../../postgres/accounts';
import type { Queryable } from '../../postgres/database';
import { isUniqueViolation } from '../../postgres/errors';
import { indexProfile } from '../../postgres/search/indexing';
import type { Context } from '../context';
import { createFieldError } from '../domain-error';
import { getAccount } from './get-account';

async function resolveAvatarKey(
  transaction: Queryable,
  userId: string,
  photoId: string,
): Promise<string> {
  const storageKey = await lockOwnedPhotoKey(transaction, userId, photoId);
  if (!storageKey) throw createFieldError('avatarPhotoId', 'That photo isn’t one of yours.');
  return storageKey;
}

/** A handle belongs to one user, and an avatar is one of the user's own photos. */
export function updateAccount(
  context: Context,
  userId: string,
  { avatarPhotoId, ...changes }: AccountChanges,
): Promise<Account> {
  return context.database.transaction(async (transaction) => {
    const avatarKey = avatarPhotoId && (await resolveAvatarKey(transaction, userId, avatarPhotoId));
    try {
      await updateAccountRow(transaction, userId, { ...changes, avatarKey });
    } catch (error) {
      if (!isUniqueViolation(error, 'users_handle_key')) throw error;
      throw createFieldError('handle', 'That handle is taken. Try another.', 'handle_taken');
    }
    if (changes.handle || changes.displayName) await indexProfile(transaction, userId);
    return getAccount(context, userId, transaction);
  });
}

import type { SignInResult } from '@wayword/contract/auth';
import type { Account, AccountChanges } from '@wayword/contract/user';

import { openLocalPhotos, removeLocalPhotos, uploadLocalPhoto } from '../photos/local-photos';
import { clearPersonalPreferences } from '../preferences/preference-actions';
import { queriesInvalidated } from '../queries/staleness-slice';
import type { Services } from '../runtime/services';
import { getAccountPrefix, listKeysWithPrefix } from '../storage/record-storage';
import { replaceAccount, switchAccount } from './current-account';
import { requireAccount } from './session-slice';

async function startSession(services: Services, result: SignInResult): Promise<Account> {
  await services.tokenStore.saveTokens(result.user.id, result);
  switchAccount(services, result.user);
  return result.user;
}

/** Removes the account's pending ops, drafts and photos, and revokes its tokens when online. */
async function deleteLocalAccountData(services: Services, accountId: string): Promise<void> {
  const { keyValueStorage, photoFiles } = services.adapters;
  const localPhotos = openLocalPhotos(services, accountId).readAll();
  for (const key of listKeysWithPrefix(keyValueStorage, getAccountPrefix(accountId))) {
    keyValueStorage.remove(key);
  }
  clearPersonalPreferences(services);
  replaceAccount(services, accountId, null);

  const [tokens] = await Promise.allSettled([
    services.tokenStore.removeTokens(),
    services.flushCache(),
    services.adapters.clearTemporaryFiles?.(),
    ...localPhotos.map(({ photo }) => photoFiles.remove(photo.id)),
  ]);
  if (tokens.status === 'fulfilled' && tokens.value) {
    const body = { refreshToken: tokens.value.refreshToken };
    // Signing out must work offline, so the reply is not awaited.
    services.callApi('signOut', { body }).catch(() => undefined);
  }
}

export async function requestCode({ callApi }: Services, email: string): Promise<void> {
  await callApi('requestCode', { body: { email } });
}

export async function verifyCode(
  services: Services,
  email: string,
  code: string,
): Promise<Account> {
  return startSession(services, await services.callApi('verifyCode', { body: { email, code } }));
}

export async function signInWithProvider(
  services: Services,
  provider: string,
  token: string,
): Promise<Account> {
  const result = await services.callApi('signInWithProvider', { body: { provider, token } });
  return startSession(services, result);
}

/** An `avatarPhotoId` from `storePhoto` is uploaded first. */
export async function updateProfile(services: Services, changes: AccountChanges): Promise<Account> {
  const { avatarPhotoId } = changes;
  if (avatarPhotoId) await uploadLocalPhoto(services, avatarPhotoId);
  const account = await services.callApi('updateAccount', { body: changes });
  replaceAccount(services, account.id, account);
  services.store.dispatch(queriesInvalidated(['profiles', 'posts']));
  if (avatarPhotoId) await removeLocalPhotos(services, [avatarPhotoId]);
  return account;
}

export async function signOut(services: Services): Promise<void> {
  await deleteLocalAccountData(services, requireAccount(services.store.getState()).id);
}

export async function signOutEverywhere(services: Services): Promise<void> {
  const { id } = requireAccount(services.store.getState());
  await services.callApi('signOutEverywhere', {});
  await deleteLocalAccountData(services, id);
}

export async function deleteAccount(services: Services): Promise<void> {
  const { id } = requireAccount(services.store.getState());
  await services.callApi('deleteAccount', {});
  await deleteLocalAccountData(services, id);
}

/** Returns everything that the server stores about the account, as JSON text. */
export function exportAccount({ callApi }: Services): Promise<string> {
  return callApi('exportAccount', {});
}

import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Account } from '@wayword/contract/user';

import { queryApi } from '../queries/query-api';
import type { Services } from '../runtime/services';
import { accountSwitched, accountUpdated, selectAccount } from './session-slice';
import { readStoredAccount, writeStoredAccount } from './stored-account';

/** Makes the store follow the stored account, which another browser tab may also write. */
export function loadAccount({ adapters, store }: Services): void {
  const previous = selectAccount(store.getState());
  const account = copyWithStructuralSharing(previous, readStoredAccount(adapters.keyValueStorage));
  if (account === previous) return;

  if (account && account.id === previous?.id) {
    store.dispatch(accountUpdated(account));
  } else {
    store.dispatch(queryApi.util.resetApiState());
    store.dispatch(accountSwitched(account));
  }
}

export function switchAccount(services: Services, account: Account): void {
  writeStoredAccount(services.adapters.keyValueStorage, account);
  loadAccount(services);
}

/** Updates or removes the stored account, unless another tab has already switched from it. */
export function replaceAccount(
  services: Services,
  accountId: string,
  account: Account | null,
): void {
  const storage = services.adapters.keyValueStorage;
  if (readStoredAccount(storage)?.id === accountId) writeStoredAccount(storage, account);
  loadAccount(services);
}

export async function refreshAccount(services: Services): Promise<void> {
  const previous = selectAccount(services.store.getState());
  const account = await services.callApi('getAccount', {});
  // A profile update that finished during the request is newer than this reply.
  const isOutdated = selectAccount(services.store.getState()) !== previous;
  if (!isOutdated) replaceAccount(services, account.id, account);
}

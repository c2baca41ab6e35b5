import { useCallback, useEffect, useState } from 'react';

import type { AddressBook, ContactAccess } from '@/lib/address-book';
import { useAdapters } from '@/lib/runtime/runtime-context';

import { indexContacts, type ListedContact } from './contact-search';

type ContactsState = {
  status: ContactAccess | 'loading' | 'failed' | 'unsupported';
  contacts: ListedContact[];
};

type AccessRequest = (addressBook: AddressBook) => Promise<ContactAccess>;

async function loadContacts(
  addressBook: AddressBook | undefined,
  requestAccess: AccessRequest,
): Promise<ContactsState> {
  if (!addressBook) return { status: 'unsupported', contacts: [] };
  try {
    const status = await requestAccess(addressBook);
    return {
      status,
      contacts: status === 'denied' ? [] : indexContacts(await addressBook.listContacts()),
    };
  } catch {
    return { status: 'failed', contacts: [] };
  }
}

/** Requests permission on mount. Contacts stay in component state: they are never persisted. */
export function useContacts(): ContactsState & { retry: () => void; extendAccess: () => void } {
  const { addressBook, onForegroundChange } = useAdapters();
  const [state, setState] = useState<ContactsState>({ status: 'loading', contacts: [] });

  const refresh = useCallback(
    (requestAccess: AccessRequest) => void loadContacts(addressBook, requestAccess).then(setState),
    [addressBook],
  );

  useEffect(() => refresh((book) => book.requestAccess()), [refresh]);

  // The user may grant access in the system settings and come back.
  const canGainAccess = state.status === 'denied' || state.status === 'limited';
  useEffect(() => {
    if (!canGainAccess) return;
    return onForegroundChange((isForeground) => {
      if (isForeground) refresh((book) => book.getAccess());
    });
  }, [canGainAccess, onForegroundChange, refresh]);

  return {
    ...state,
    retry: () => refresh((book) => book.requestAccess()),
    extendAccess: () => refresh((book) => book.extendAccess().then(() => book.getAccess())),
  };
}

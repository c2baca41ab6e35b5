import { createNameKey } from '@wayword/contract/text-folding';

import type { Contact, ContactAddress } from '@/lib/address-book';

export interface ListedContact extends Contact {
  defaultAddress: ContactAddress;
  searchKey: string;
}

/** Drops contacts without an address, names the unnamed by their address, and sorts by name. */
export function indexContacts(contacts: readonly Contact[]): ListedContact[] {
  const collator = new Intl.Collator();
  return contacts
    .flatMap((contact) => {
      const [defaultAddress] = contact.addresses;
      if (!defaultAddress) return [];
      const name = contact.name.trim() || defaultAddress.value;
      const searchTexts = [name, ...contact.addresses.map((address) => address.value)];
      return {
        ...contact,
        name,
        defaultAddress,
        searchKey: searchTexts.map(createNameKey).join(' '),
      };
    })
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** Keeps the contacts whose name or addresses contain every word of `query`. */
export function searchContacts(contacts: readonly ListedContact[], query: string): ListedContact[] {
  const wordKeys = query.split(/\s+/).map(createNameKey);
  return contacts.filter((contact) => wordKeys.every((key) => contact.searchKey.includes(key)));
}

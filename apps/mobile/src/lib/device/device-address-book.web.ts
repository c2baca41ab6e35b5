import { createAddresses, type AddressBook, type Contact } from '../address-book';

type ContactProperty = 'name' | 'tel' | 'email';

/** The Contact Picker API, which TypeScript's DOM library does not declare. */
interface ContactPicker {
  select(
    properties: ContactProperty[],
    options: { multiple: boolean },
  ): Promise<Record<ContactProperty, string[]>[]>;
}

/**
 * A browser exposes only the contacts that the user selects in its picker, so access is always
 * limited. Returns undefined in a browser without the Contact Picker API.
 */
export function createAddressBook(): AddressBook | undefined {
  const picker = (navigator as Navigator & { contacts?: ContactPicker }).contacts;
  if (!picker) return undefined;

  const contactsById = new Map<string, Contact>();
  return {
    requestAccess: async () => 'limited',
    getAccess: async () => 'limited',
    async extendAccess() {
      for (const record of await picker.select(['name', 'tel', 'email'], { multiple: true })) {
        // The API has no identifiers, so a contact is identified by its content.
        const id = JSON.stringify([record.name, record.tel, record.email]);
        const addresses = createAddresses(record.tel, record.email);
        contactsById.set(id, { id, name: record.name[0] ?? '', addresses });
      }
    },
    listContacts: async () => [...contactsById.values()],
  };
}

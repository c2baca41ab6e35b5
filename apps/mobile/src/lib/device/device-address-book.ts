import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';

import { createAddresses, type AddressBook, type ContactAccess } from '../address-book';

const CONTACT_FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

function readAccess(permission: ContactsPermissionResponse): ContactAccess {
  if (!permission.granted) return 'denied';
  return permission.accessPrivileges === 'limited' ? 'limited' : 'full';
}

export function createAddressBook(): AddressBook | undefined {
  return {
    requestAccess: async () => readAccess(await requestPermissionsAsync()),
    getAccess: async () => readAccess(await getPermissionsAsync()),
    async extendAccess() {
      await Contact.presentAccessPicker();
    },
    async listContacts() {
      const records = await Contact.getAllDetails(CONTACT_FIELDS);
      return records.map((record) => ({
        id: record.id,
        name: record.fullName ?? '',
        addresses: createAddresses(
          (record.phones ?? []).map((phone) => phone.number),
          (record.emails ?? []).map((email) => email.address),
        ),
      }));
    },
  };
}

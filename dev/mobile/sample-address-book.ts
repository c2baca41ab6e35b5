import { createAddresses, type AddressBook, type Contact } from '@/lib/address-book';

/** The numbers are in the range that Ofcom reserves for fiction. */
const sampleContacts: Contact[] = [
  { name: 'Marta Sousa', phone: '+44 7700 900101', email: 'marta@example.com' },
  { name: 'Dad', phone: '+44 7700 900102' },
  { name: 'Aunt Zoë', email: 'zoe@example.com' },
  { name: 'Björn Lindqvist', phone: '+44 7700 900103', email: 'bjorn@example.com' },
  { name: 'Chidi Nwosu', phone: '+44 7700 900104' },
  { name: 'Élodie Marchand', email: 'elodie@example.com' },
  { name: 'Hana from climbing', phone: '+44 7700 900105' },
  { name: 'João Pereira', phone: '+44 7700 900106', email: 'joao@example.com' },
  { name: 'Layla Haddad', phone: '+44 7700 900107' },
  { name: 'Priya Raman', email: 'priya@example.com' },
  { name: '佐藤 健', phone: '+44 7700 900108' },
].map(({ name, phone, email }) => ({
  id: name,
  name,
  addresses: createAddresses([phone], [email]),
}));

export const sampleAddressBook: AddressBook = {
  requestAccess: async () => 'full',
  getAccess: async () => 'full',
  extendAccess: () => Promise.reject(new Error('extendAccess requires limited access.')),
  listContacts: async () => sampleContacts,
};

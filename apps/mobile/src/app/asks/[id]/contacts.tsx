export { ContactsScreen as default } from '@/features/asks/contacts/contacts-screen';

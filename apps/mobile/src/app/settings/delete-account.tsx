export { AccountDeletionScreen as default } from '@/features/settings/account-deletion-screen';

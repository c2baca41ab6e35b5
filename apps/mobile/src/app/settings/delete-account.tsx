export { AccountDeletionScreen as default } from '@/features/settings/delete-account-screen';

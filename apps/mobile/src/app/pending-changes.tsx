export { PendingChangesScreen as default } from '@/features/pending-changes/pending-changes-screen';

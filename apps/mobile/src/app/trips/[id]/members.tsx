export { MembersScreen as default } from '@/features/trip-members/members-screen';

export { JoinScreen as default } from '@/features/trip-members/join-screen';

export { UserProfileScreen as default } from '@/features/profile/user-profile-screen';

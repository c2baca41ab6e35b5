export { FollowingScreen as default } from '@/features/people/follow-list-screens';

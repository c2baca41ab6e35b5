export { FollowersScreen as default } from '@/features/people/follow-list-screens';

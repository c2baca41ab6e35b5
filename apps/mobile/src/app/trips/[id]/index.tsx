export { TripDetailScreen as default } from '@/features/trip-detail/trip-detail-screen';

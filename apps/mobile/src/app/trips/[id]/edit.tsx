export { EditTripScreen as default } from '@/features/trip-form/edit-trip-screen';

import type { TripItem } from '@wayword/contract/trip-item';

type ItemFormValues = Pick<TripItem, 'title' | 'note' | 'category' | 'lat' | 'lng'>;

export const emptyItemValues: ItemFormValues = {
  title: '',
  note: '',
  category: null,
  lat: null,
  lng: null,
};

export function getItemFormValues({ title, note, category, lat, lng }: TripItem): ItemFormValues {
  return { title, note, category, lat, lng };
}

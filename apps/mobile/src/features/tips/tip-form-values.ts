import { getCoordinates, type Coordinates } from '@wayword/contract/coordinates';
import { budgetBandSchema, categorySchema } from '@wayword/contract/fields';
import { photoSchema } from '@wayword/contract/photo';
import type { Post } from '@wayword/contract/post';
import { newTipSchema } from '@wayword/contract/post-input';
import * as z from 'zod';

import { diffFields } from '@/lib/changed-fields';

const { placeName, title, city, country, body, visibility } = newTipSchema.shape;

/** The contract's rules, with one form value for each control. */
const tipValuesSchema = z.object({
  placeName: z.string().trim().min(1, 'Place name is required.').pipe(placeName.unwrap().unwrap()),
  place: z.object({ city, country: z.string().nullable().pipe(country) }),
  body,
  photos: z.array(photoSchema),
  category: categorySchema.nullable(),
  budgetBand: budgetBandSchema.nullable(),
  pin: z.custom<Coordinates>().nullable(),
  title,
  visibility,
});

export type TipFormValues = z.input<typeof tipValuesSchema>;

function convertToTipFields({ place, photos, pin, category, title, ...fields }: TipFormValues) {
  return {
    ...fields,
    city: place.city,
    country: place.country ?? '',
    title: title || null,
    category: category ?? 'other',
    photoIds: photos.map((photo) => photo.id),
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
  };
}

export const tipFormSchema = tipValuesSchema.transform(convertToTipFields);

export type TipFields = z.output<typeof tipFormSchema>;

/** The fields that the user changed, so that a save cannot undo an edit from another device. */
export function diffTipFields(baseValues: TipFormValues, fields: TipFields): Partial<TipFields> {
  return diffFields(convertToTipFields(baseValues), fields, [
    ['city', 'country'],
    ['lat', 'lng'],
  ]);
}

export function createTipFormValues(tip?: Post): TipFormValues {
  return {
    placeName: tip?.placeName ?? '',
    place: { city: tip?.city ?? '', country: tip?.country ?? null },
    body: tip?.body ?? '',
    photos: tip?.photos ?? [],
    category: tip?.category ?? null,
    budgetBand: tip?.budgetBand ?? null,
    pin: tip ? getCoordinates(tip) : null,
    title: tip?.title ?? '',
    visibility: tip?.visibility ?? 'public',
  };
}

import { getCoordinates, type Coordinates } from '@wayword/contract/coordinates';
import { budgetBandSchema, categorySchema } from '@wayword/contract/fields';
import { photoSchema } from '@wayword/contract/photo';
import type { Post } from '@wayword/contract/post';
import { newTipSchema } from '@wayword/contract/post-input';
import * as z from 'zod';

const { placeName, title, city, country, body, visibility } = newTipSchema.shape;

/** The contract's rules, with one form value for each control. The output is a tip's fields. */
export const tipFormSchema = z
  .object({
    placeName: z
      .string()
      .trim()
      .min(1, 'Place name is required.')
      .pipe(placeName.unwrap().unwrap()),
    place: z.object({ city, country: z.string().nullable().pipe(country) }),
    body,
    photos: z.array(photoSchema),
    category: categorySchema.nullable(),
    budgetBand: budgetBandSchema.nullable(),
    pin: z.custom<Coordinates>().nullable(),
    title,
    visibility,
  })
  .transform(({ place, photos, pin, ...fields }) => ({
    ...fields,
    ...place,
    title: fields.title || null,
    category: fields.category ?? 'other',
    photoIds: photos.map((photo) => photo.id),
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
  }));

export type TipFormValues = z.input<typeof tipFormSchema>;
export type TipFields = z.output<typeof tipFormSchema>;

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

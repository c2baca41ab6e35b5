import { normalizeLine } from '@wayword/contract/text';
import { tripDetailsSchema, type TripSummary } from '@wayword/contract/trip';
import * as z from 'zod';

import type { Place } from '../place/place-text';

export type TripFormValues = Pick<
  TripSummary,
  'title' | 'destination' | 'country' | 'startDate' | 'endDate' | 'bucketList'
>;

/** An empty title means the destination's name. */
export const tripFormSchema = z.preprocess(
  (values: TripFormValues) => ({
    ...values,
    title: normalizeLine(values.title) || values.destination,
  }),
  tripDetailsSchema,
);

export function createTripFormValues(place?: Place): TripFormValues {
  return {
    title: '',
    destination: place?.city ?? '',
    country: place?.country ?? null,
    startDate: null,
    endDate: null,
    bucketList: false,
  };
}

/** A title that only repeats the destination is left empty, so that it follows a new one. */
export function getTripFormValues({
  title,
  destination,
  country,
  startDate,
  endDate,
  bucketList,
}: TripSummary): TripFormValues {
  return {
    title: title === destination ? '' : title,
    destination,
    country,
    startDate,
    endDate,
    bucketList,
  };
}

import { findDateRangeError } from '@wayword/contract/calendar-date';
import { findCountryByName } from '@wayword/contract/country';
import { budgetBandSchema } from '@wayword/contract/fields';
import { newAskSchema } from '@wayword/contract/post-input';
import type { TripSummary } from '@wayword/contract/trip';
import * as z from 'zod';

const { city, country, body, categories, visibility } = newAskSchema.shape;

/** The contract's rules, with one form value for each control. The output is a new ask. */
export const askFormSchema = z
  .object({
    place: z.object({ city, country: z.string().nullable().pipe(country) }),
    body,
    dates: z
      .object({ startDate: z.string().nullable(), endDate: z.string().nullable() })
      .superRefine(({ startDate, endDate }, context) => {
        const message = findDateRangeError(startDate, endDate);
        if (message !== null) context.addIssue({ code: 'custom', message });
      }),
    budgetBand: budgetBandSchema.nullable(),
    categories: categories.unwrap(),
    visibility,
  })
  .transform(({ place, dates, ...fields }) => ({
    ...fields,
    ...place,
    type: 'ask' as const,
    travelFrom: dates.startDate,
    travelTo: dates.endDate,
  }));

export type AskFormValues = z.input<typeof askFormSchema>;
export type AskFormOutput = z.output<typeof askFormSchema>;

type AskPrefill = Partial<Pick<TripSummary, 'destination' | 'country' | 'startDate' | 'endDate'>>;

export function createAskFormValues({
  destination = '',
  country,
  startDate = null,
  endDate = null,
}: AskPrefill = {}): AskFormValues {
  return {
    place: {
      city: destination,
      country: country || (findCountryByName(destination)?.code ?? null),
    },
    body: '',
    dates: { startDate, endDate },
    budgetBand: null,
    categories: [],
    visibility: 'public',
  };
}

import * as z from 'zod';

export const idSchema = z.uuid('Must be a UUID.').toLowerCase();

/** An instant in a reply: ISO 8601 in UTC with milliseconds, so it sorts as a string. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** An instant in a request, converted to the form of `instantSchema`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, error: 'Must be an ISO 8601 instant.', abort: true })
  .refine((instant) => instant >= '1970' && instant < '9999', 'Must be between 1970 and 9998.')
  .transform((instant) => new Date(instant).toISOString());

export const categories = [
  'food',
  'drink',
  'stay',
  'sight',
  'activity',
  'shopping',
  'other',
] as const;
export const categorySchema = z.enum(categories);
export type Category = z.infer<typeof categorySchema>;

export const categoryLabels: Record<Category, string> = {
  food: 'Food',
  drink: 'Drink',
  stay: 'Stay',
  sight: 'Sight',
  activity: 'Activity',
  shopping: 'Shopping',
  other: 'Other',
};

export const budgetBands = [1, 2, 3, 4] as const;
export const budgetBandSchema = z.literal(budgetBands, 'Budget must be 1, 2, 3 or 4.');
export type BudgetBand = z.infer<typeof budgetBandSchema>;

export const budgetLabels: Record<BudgetBand, string> = {
  1: 'Low cost',
  2: 'Moderate',
  3: 'Upscale',
  4: 'Luxury',
};

import * as z from 'zod';

import { budgetBandSchema, categorySchema } from './fields';
import { textLimits } from './limits';
import { createPageSchema, createQueryParameter, pageQuerySchema } from './page';
import { postSchema, postTypeSchema } from './post';
import { createTextSchema } from './text';
import { personSchema } from './user';

export const feedQuerySchema = pageQuerySchema.extend({
  tab: z.enum(['following', 'discover']).default('discover'),
  category: createQueryParameter(categorySchema),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

const budgetListSchema = z
  .string()
  .max(20)
  .transform((list) => list.split(',').map(Number))
  .pipe(z.array(budgetBandSchema));

export const searchTextSchema = createTextSchema({ label: 'Search', max: textLimits.searchQuery });

/** A city, a region, a country, or "city, country". */
export const placeQuerySchema = createTextSchema({ label: 'Place', max: textLimits.searchQuery });

export const searchQuerySchema = pageQuerySchema.extend({
  q: createQueryParameter(searchTextSchema),
  place: createQueryParameter(placeQuerySchema),
  type: createQueryParameter(postTypeSchema),
  budget: createQueryParameter(budgetListSchema),
  category: createQueryParameter(categorySchema),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** `people` is filled on the first page only. */
export const searchPageSchema = createPageSchema(postSchema).extend({
  people: z.array(personSchema),
  correctedQuery: z.string().nullable().meta({ description: 'Set when a typo was corrected.' }),
  correctedPlace: z.string().optional().meta({
    description: 'The place that was searched, when `place` was unfinished or misspelled.',
  }),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const citySchema = z
  .object({ city: z.string(), country: z.string(), postCount: z.int() })
  .meta({ id: 'City' });
export type City = z.infer<typeof citySchema>;

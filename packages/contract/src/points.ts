import * as z from 'zod';

import { instantSchema } from './fields';
import { createPageSchema } from './page';

const pointReasonSchema = z.enum([
  'tip_published',
  'answer_given',
  'guide_published',
  'tip_saved_by_other',
  'follower_gained',
]);
export type PointReason = z.infer<typeof pointReasonSchema>;

export const pointAmounts: Record<PointReason, number> = {
  tip_published: 10,
  answer_given: 5,
  guide_published: 25,
  tip_saved_by_other: 2,
  follower_gained: 1,
};

/** A negative `amount` reverses an entry of the same reason. `subject` is null once it is gone. */
const pointEntrySchema = z
  .object({
    id: z.string(),
    reason: pointReasonSchema,
    amount: z.int(),
    refId: z.string(),
    subject: z
      .object({ kind: z.enum(['post', 'user']), id: z.string(), name: z.string() })
      .nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'PointEntry' });
export type PointEntry = z.infer<typeof pointEntrySchema>;

export const pointsPageSchema = createPageSchema(pointEntrySchema).extend({ balance: z.int() });
export type PointsPage = z.infer<typeof pointsPageSchema>;

import * as z from 'zod';

import { idSchema } from './fields';
import { textLimits } from './limits';
import { createTextSchema } from './text';

export const reportReasons = ['spam', 'abuse', 'misleading', 'illegal', 'other'] as const;

export const newReportSchema = z.object({
  id: idSchema,
  subjectType: z.enum(['post', 'answer', 'user']),
  subjectId: idSchema,
  reason: z.enum(reportReasons, 'Choose a reason.'),
  details: createTextSchema({
    label: 'Details',
    max: textLimits.reportDetails,
    multiline: true,
  }).optional(),
});
export type NewReport = z.infer<typeof newReportSchema>;

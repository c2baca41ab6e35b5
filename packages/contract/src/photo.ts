import * as z from 'zod';

export const photoSchema = z
  .object({
    id: z.string(),
    storageKey: z.string(),
    url: z.string(),
    cardUrl: z.string(),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

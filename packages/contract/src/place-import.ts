import * as z from 'zod';

const importedPlaceSchema = z.object({
  title: z.string(),
  note: z.string().optional(),
  url: z.string().optional(),
  lat: z.number().optional(),
  lng: z.number().optional(),
});
export type ImportedPlace = z.infer<typeof importedPlaceSchema>;

export const importResultSchema = z
  .object({
    items: z.array(importedPlaceSchema),
    skipped: z.int(),
    skippedReasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;

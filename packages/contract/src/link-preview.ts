import * as z from 'zod';

/** `lat` and `lng` are set for a map link that carries a pin. */
export const linkPreviewSchema = z
  .object({
    title: z.string().nullable(),
    imageUrl: z.string().nullable(),
    photoId: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
  })
  .meta({ id: 'LinkPreview' });
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

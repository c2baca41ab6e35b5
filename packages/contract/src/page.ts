import * as z from 'zod';

import { textLimits } from './limits';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

type PageSchema<Item extends z.ZodType> = z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item): PageSchema<Item> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** An optional query parameter. An empty value (`?cursor=`) counts as absent. */
export function createQueryParameter<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

export const pageQuerySchema = z.object({
  cursor: createQueryParameter(z.string().max(textLimits.cursor)),
});

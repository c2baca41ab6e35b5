import * as z from 'zod';

import { checkCoordinatePair, coordinateFields } from './coordinates';
import {
  budgetBandSchema,
  categorySchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from './fields';
import { countLimits, textLimits } from './limits';
import { optionalLinkSchema } from './link';
import { postTypeSchema } from './post';
import { createTextSchema, formatCount } from './text';

const sourceTypeSchema = z.enum(['post', 'answerTip', 'web', 'note']);
export type SourceType = z.infer<typeof sourceTypeSchema>;

const recommendationSchema = z.object({
  name: z.string(),
  userId: z.string().nullable(),
  text: z.string(),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

/**
 * What the viewer may read of an item's post or answer tip. It is looked up on each read and never
 * stored. For an answer tip, `postId` is the ask, and `recommendations` holds the saved tip first
 * and then the ask's other tips on the same place.
 */
const itemSourceSchema = z
  .object({
    postId: z.string().nullable().meta({ description: 'Null when the viewer cannot open it.' }),
    postType: postTypeSchema,
    budgetBand: budgetBandSchema.nullable(),
    recommendations: z.array(recommendationSchema),
  })
  .meta({ id: 'ItemSource' });
export type ItemSource = z.infer<typeof itemSourceSchema>;

/** Items sort by `position`, then `id`. `day` counts from 1; null means not on a day yet. */
export const tripItemSchema = z
  .object({
    id: z.string(),
    tripId: z.string(),
    addedBy: z.string().nullable(),
    sourceType: sourceTypeSchema,
    sourceId: z.string().nullable(),
    source: itemSourceSchema.nullable(),
    recommendedBy: z
      .string()
      .nullable()
      .meta({ description: 'The friend whose chat message the item was pasted from.' }),
    url: z.string().nullable(),
    imageUrl: z.string().nullable(),
    title: z.string(),
    note: z.string(),
    category: categorySchema.nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    day: z.int().nullable(),
    position: z.number(),
    visited: z.boolean(),
    replacedTitle: z.string().nullable(),
    replacedNote: z.string().nullable(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'TripItem' });
export type TripItem = z.infer<typeof tripItemSchema>;

/** A reminder, as opposed to an imported or pasted place, which also has sourceType `note`. */
export function isPlainNote(item: TripItem): boolean {
  const isPlace = item.lat !== null || item.category !== null || item.recommendedBy !== null;
  return item.sourceType === 'note' && !isPlace;
}

const DAY_MESSAGE = `Day must be between 1 and ${countLimits.tripDays}.`;

const editableFieldsSchema = z
  .object({
    title: createTextSchema({ label: 'Title', min: 1, max: textLimits.title }),
    note: createTextSchema({ label: 'Note', max: textLimits.itemNote, multiline: true }),
    category: categorySchema.nullable(),
    ...coordinateFields,
    day: z.int(DAY_MESSAGE).min(1, DAY_MESSAGE).max(countLimits.tripDays, DAY_MESSAGE).nullable(),
    position: z.number().min(-1e15).max(1e15),
    visited: z.boolean(),
  })
  .partial();
export type ItemChanges = z.infer<typeof editableFieldsSchema>;

export const itemFieldSchema = editableFieldsSchema.keyof();
export type ItemField = z.infer<typeof itemFieldSchema>;

export const itemChangesSchema = editableFieldsSchema.superRefine(checkCoordinatePair);

export const itemEditSchema = editableFieldsSchema
  .extend({
    updatedAt: instantInputSchema,
    editedAt: instantInputSchema
      .optional()
      .meta({ description: 'The first updatedAt of an edit that is restamped and sent again.' }),
  })
  .superRefine(checkCoordinatePair);
export type ItemEdit = z.infer<typeof itemEditSchema>;

export const itemEditResultSchema = z
  .object({
    item: tripItemSchema,
    applied: z.boolean(),
    conflictingFields: z
      .array(itemFieldSchema)
      .meta({ description: 'The sent fields that a later edit set to another value.' }),
  })
  .meta({ id: 'ItemEditResult' });
export type ItemEditResult = z.infer<typeof itemEditResultSchema>;

/**
 * A post or answer tip fills in a missing title, category and pin. A web item without `title`
 * shows `fallbackTitle`, or its link, until the server has fetched the page's preview.
 */
export const newItemSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    sourceType: sourceTypeSchema,
    sourceId: idSchema.nullish(),
    url: optionalLinkSchema,
    fallbackTitle: createTextSchema({ label: 'Title', max: textLimits.title }).optional(),
    recommendedBy: createTextSchema({ label: 'Name', max: textLimits.personName }).nullish(),
    photoId: idSchema.nullish().meta({ description: 'The photoId of a link preview.' }),
    restoresItemId: idSchema
      .optional()
      .meta({ description: 'A removed item of this trip whose source and picture are reused.' }),
    updatedAt: instantInputSchema,
  })
  .superRefine(checkCoordinatePair)
  .superRefine((item, context) => {
    const requiredFields = {
      post: 'sourceId',
      answerTip: 'sourceId',
      web: 'url',
      note: 'title',
    } as const;
    const field = requiredFields[item.sourceType];
    const isNoteWithText = item.sourceType === 'note' && Boolean(item.note);
    if (item[field] || isNoteWithText || item.restoresItemId) return;
    const message = `${field} is required when sourceType is ${item.sourceType}.`;
    context.addIssue({ code: 'custom', path: [field], message });
  });
export type NewItem = z.infer<typeof newItemSchema>;

export const TRIP_FULL_MESSAGE = `A trip can hold at most ${formatCount(countLimits.tripItems)} items.`;

export const newItemBatchSchema = z.object({
  items: z.array(newItemSchema).min(1).max(countLimits.tripItems, TRIP_FULL_MESSAGE),
});

import * as z from 'zod';

import { calendarDateSchema, findDateRangeError } from './calendar-date';
import { checkCoordinatePair, coordinateFields } from './coordinates';
import { countryCodeSchema } from './country';
import type { FieldErrors } from './error';
import { budgetBandSchema, categories, categorySchema, idSchema } from './fields';
import { countLimits, minimumTextLengths, textLimits } from './limits';
import { postStatusSchema, visibilitySchema } from './post';
import { createTextSchema } from './text';

const titleSchema = createTextSchema({ label: 'Title', max: textLimits.title });
const placeNameSchema = createTextSchema({ label: 'Place name', max: textLimits.placeName });
const bodySchema = createTextSchema({ label: 'Text', max: textLimits.postBody, multiline: true });
const draftDestinationSchema = createTextSchema({
  label: 'Destination',
  max: textLimits.destination,
});
const photoIdsSchema = z
  .array(idSchema)
  .max(countLimits.postPhotos, `A post can have at most ${countLimits.postPhotos} photos.`);

export const guideSectionInputSchema = z.object({
  id: idSchema,
  heading: createTextSchema({ label: 'Heading', max: textLimits.title }),
  body: createTextSchema({ label: 'Text', max: textLimits.sectionBody, multiline: true }),
  photoIds: z
    .array(idSchema)
    .max(
      countLimits.sectionPhotos,
      `A section can have at most ${countLimits.sectionPhotos} photos.`,
    )
    .optional(),
  tipId: idSchema.nullish(),
});
export type GuideSectionInput = z.infer<typeof guideSectionInputSchema>;

const sectionsSchema = z
  .array(guideSectionInputSchema)
  .max(countLimits.guideSections, `A guide can have at most ${countLimits.guideSections} sections.`)
  .refine(
    (sections) => new Set(sections.map((section) => section.id)).size === sections.length,
    'Each section needs its own id.',
  );

const sharedFields = {
  title: titleSchema.nullish(),
  placeName: placeNameSchema.nullish(),
  ...coordinateFields,
  category: categorySchema.optional(),
  budgetBand: budgetBandSchema.nullish(),
  visibility: visibilitySchema,
  status: postStatusSchema.optional(),
  photoIds: photoIdsSchema.optional(),
};

const askFields = {
  travelFrom: calendarDateSchema.nullish(),
  travelTo: calendarDateSchema.nullish(),
  categories: z.array(categorySchema).max(categories.length).optional(),
};

export const newTipSchema = z
  .object({
    ...sharedFields,
    id: idSchema,
    type: z.literal('tip'),
    body: createTextSchema({
      label: 'Your tip',
      min: 1,
      max: textLimits.postBody,
      multiline: true,
    }),
    city: createTextSchema({ label: 'City', min: 1, max: textLimits.city }),
    country: countryCodeSchema,
  })
  .superRefine(checkCoordinatePair);

/** `city` holds the destination: a city, a region or a whole country. */
export const newAskSchema = z
  .object({
    ...sharedFields,
    ...askFields,
    id: idSchema,
    type: z.literal('ask'),
    body: createTextSchema({
      label: 'Your question',
      min: minimumTextLengths.question,
      max: textLimits.question,
      multiline: true,
    }),
    city: createTextSchema({ label: 'Destination', min: 1, max: textLimits.destination }),
    country: countryCodeSchema,
  })
  .superRefine(checkCoordinatePair)
  .superRefine((ask, context) => {
    const message = findDateRangeError(ask.travelFrom, ask.travelTo);
    if (message !== null) context.addIssue({ code: 'custom', path: ['travelTo'], message });
  });

type GuideContent = {
  title?: string | null;
  city: string;
  country?: string | null;
  body: string;
  sections?: unknown[];
};

/** A draft guide may be incomplete. Returns what it lacks before it can be published. */
export function findGuidePublishErrors(guide: GuideContent): FieldErrors {
  const errors: FieldErrors = {};
  if (!guide.title) errors.title = 'Title is required.';
  if (!guide.city) errors.city = 'Destination is required.';
  if (!guide.country) errors.country = 'Choose a country.';
  if (!guide.body && !guide.sections?.length) errors.sections = 'Add at least one section.';
  return errors;
}

export const newGuideSchema = z
  .object({
    ...sharedFields,
    id: idSchema,
    type: z.literal('guide'),
    body: bodySchema.default(''),
    city: draftDestinationSchema,
    country: countryCodeSchema.nullish(),
    photoIds: z.array(idSchema).max(1, 'A guide can have at most 1 cover photo.').optional(),
    sections: sectionsSchema.optional(),
  })
  .superRefine(checkCoordinatePair)
  .superRefine((guide, context) => {
    if (guide.status === 'draft') return;
    // `title` is optional, because a post's heading falls back to its body.
    const errors = findGuidePublishErrors({ ...guide, title: guide.title || guide.body });
    for (const [field, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

/** `status` defaults to published and `category` to other. */
export const newPostSchema = z.discriminatedUnion(
  'type',
  [newTipSchema, newAskSchema, newGuideSchema],
  'Type must be tip, ask or guide.',
);
export type NewPost = z.infer<typeof newPostSchema>;

/** The post with these changes applied must still satisfy `newPostSchema`. */
export const postChangesSchema = z
  .object({
    ...sharedFields,
    ...askFields,
    body: bodySchema,
    city: draftDestinationSchema,
    country: countryCodeSchema.nullable(),
    closed: z.boolean(),
    sections: sectionsSchema,
    revisionId: idSchema.meta({ description: 'Names this edit, so that a replay is harmless.' }),
    baseRevisionId: idSchema.meta({
      description: 'A guide is refused with guide_conflict unless this is its current revision.',
    }),
  })
  .partial()
  .superRefine(checkCoordinatePair);
export type PostChanges = z.infer<typeof postChangesSchema>;

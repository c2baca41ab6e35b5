import { budgetBandSchema } from '@wayword/contract/fields';
import { photoSchema } from '@wayword/contract/photo';
import type { Post, PostDetail } from '@wayword/contract/post';
import {
  findGuidePublishErrors,
  guideSectionInputSchema,
  newGuideSchema,
} from '@wayword/contract/post-input';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

const { title, body, city, visibility } = newGuideSchema.shape;

const sectionSchema = guideSectionInputSchema.pick({ heading: true, body: true }).extend({
  // react-hook-form reserves `id` for its own row keys.
  sectionId: z.string(),
  photos: z.array(photoSchema),
  tip: z.custom<Post>().nullable(),
});
export type SectionFormValues = z.input<typeof sectionSchema>;

export function hasSectionContent(section: SectionFormValues): boolean {
  return Boolean(section.heading || section.body || section.photos.length > 0 || section.tip);
}

/** Accepts any guide that can be stored as a draft. The output leaves out empty sections. */
export const guideDraftSchema = z
  .object({
    cover: photoSchema.nullable(),
    title,
    place: z.object({ city, country: z.string().nullable() }),
    body: body.unwrap(),
    sections: z.array(sectionSchema),
    budgetBand: budgetBandSchema.nullable(),
    // Stored with changes that are kept on the device, which may outlive this revision.
    baseRevisionId: z.string().optional(),
    visibility,
  })
  .transform(({ cover, place, sections, ...fields }) => ({
    ...fields,
    ...place,
    photoIds: cover ? [cover.id] : [],
    sections: sections.filter(hasSectionContent).map((section) => ({
      id: section.sectionId,
      heading: section.heading,
      body: section.body,
      photoIds: section.photos.map((photo) => photo.id),
      tipId: section.tip?.id ?? null,
    })),
  }));

/** Also requires what a published guide needs. */
export const guidePublishSchema = guideDraftSchema.superRefine((guide, context) => {
  for (const [field, message] of Object.entries(findGuidePublishErrors(guide))) {
    const path = field === 'city' || field === 'country' ? ['place', field] : [field];
    context.addIssue({ code: 'custom', path, message });
  }
});

export type GuideFormValues = z.input<typeof guideDraftSchema>;
export type GuideFields = z.output<typeof guideDraftSchema>;
export type GuideForm = UseFormReturn<GuideFormValues, unknown, GuideFields>;

export function createEmptySection(sectionId: string): SectionFormValues {
  return { sectionId, heading: '', body: '', photos: [], tip: null };
}

export function createEmptyGuideValues(firstSectionId: string): GuideFormValues {
  return {
    cover: null,
    title: '',
    place: { city: '', country: null },
    body: '',
    sections: [createEmptySection(firstSectionId)],
    budgetBand: null,
    visibility: 'public',
  };
}

export function createGuideFormValues(guide: PostDetail): GuideFormValues {
  return {
    cover: guide.photos[0] ?? null,
    title: guide.title ?? '',
    place: { city: guide.city, country: guide.country },
    body: guide.body,
    sections: guide.sections.map((section) => ({
      sectionId: section.id,
      heading: section.heading,
      body: section.body,
      photos: section.photos,
      tip: section.tip,
    })),
    budgetBand: guide.budgetBand,
    visibility: guide.visibility,
  };
}

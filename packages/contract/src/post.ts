import * as z from 'zod';

import { budgetBandSchema, categorySchema, instantSchema } from './fields';
import { textLimits } from './limits';
import { photoSchema } from './photo';
import { normalizeLine, truncateText } from './text';
import { userSummarySchema } from './user';

export const postTypes = ['tip', 'ask', 'guide'] as const;
export const postTypeSchema = z.enum(postTypes);
export type PostType = z.infer<typeof postTypeSchema>;

export const postTypeLabels: Record<PostType, string> = { tip: 'Tip', ask: 'Ask', guide: 'Guide' };

export const visibilitySchema = z.enum(['public', 'private']);
export const postStatusSchema = z.enum(['draft', 'published']);

/** A post as lists carry it: everything but a guide's sections. */
export const postSchema = z
  .object({
    id: z.string(),
    authorId: z.string(),
    author: userSummarySchema,
    type: postTypeSchema,
    title: z.string().nullable(),
    body: z.string(),
    placeName: z.string().nullable(),
    city: z.string(),
    country: z.string().nullable().meta({ description: 'Null only in a draft guide.' }),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    category: categorySchema,
    budgetBand: budgetBandSchema.nullable(),
    visibility: visibilitySchema,
    status: postStatusSchema,
    photos: z.array(photoSchema).meta({ description: 'A guide’s only photo is its cover.' }),
    saveCount: z.int(),
    createdAt: instantSchema,
    updatedAt: instantSchema,

    // Asks only.
    categories: z.array(categorySchema).optional(),
    answerCount: z.int().optional(),
    closed: z.boolean().optional(),
    travelMonth: z.string().nullish().meta({ description: 'For example "2027-05".' }),
    // Asks, for their author only.
    travelFrom: z.string().nullish(),
    travelTo: z.string().nullish(),
    answerUrl: z.string().optional(),

    // Guides only.
    sectionCount: z.int().optional(),
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;

/** `tipId` and `tip` are null when the viewer may not see the linked tip. */
const guideSectionSchema = z
  .object({
    id: z.string(),
    position: z.int(),
    heading: z.string(),
    body: z.string(),
    photos: z.array(photoSchema),
    photoUrls: z.array(z.string()),
    tipId: z.string().nullable(),
    tip: postSchema.nullable(),
  })
  .meta({ id: 'GuideSection' });
export type GuideSection = z.infer<typeof guideSectionSchema>;

export const postDetailSchema = postSchema
  .extend({
    sections: z.array(guideSectionSchema),
    revisionId: z.string().meta({ description: 'The post’s id until its first edit.' }),
  })
  .meta({ id: 'PostDetail' });
export type PostDetail = z.infer<typeof postDetailSchema>;

/** The line that names a post on a card, in a notification or in a link preview. */
export function getPostHeading(post: Pick<Post, 'title' | 'placeName' | 'body'>): string {
  return post.title || post.placeName || truncateText(normalizeLine(post.body), textLimits.title);
}

/**
 * The title of a trip item that saves `post`. It outlives the post, so it names the place and
 * holds none of the author's text.
 */
export function getSavedPostTitle(post: Pick<Post, 'type' | 'placeName' | 'city'>): string {
  const fallbackTitles: Record<PostType, string> = {
    tip: `Tip in ${post.city}`,
    ask: `Ask about ${post.city}`,
    guide: `Guide to ${post.city}`,
  };
  return post.placeName || truncateText(fallbackTitles[post.type], textLimits.title);
}

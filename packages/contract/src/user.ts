import * as z from 'zod';

import { idSchema, instantSchema } from './fields';
import { minimumTextLengths, textLimits } from './limits';
import { createTextSchema } from './text';

export const userSummarySchema = z
  .object({
    id: z.string(),
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.infer<typeof userSummarySchema>;

/** A row in a list of people. `reason` says why they are listed: "31 tips in Lisbon". */
export const personSchema = userSummarySchema
  .extend({ isFollowing: z.boolean(), reason: z.string().nullable() })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

const profileFields = {
  bio: z.string(),
  homeCity: z.string().nullable(),
  points: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  createdAt: instantSchema,
};

export const profileSchema = userSummarySchema
  .extend({ ...profileFields, isFollowing: z.boolean() })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

/** The signed-in user. `handle` and `displayName` are null until Profile setup. */
export const accountSchema = userSummarySchema
  .extend({
    ...profileFields,
    handle: z.string().nullable(),
    displayName: z.string().nullable(),
    email: z.string().nullable(),
    profileComplete: z.boolean(),
    emailOnAnswers: z.boolean(),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const handleSchema = z
  .string('Handle is required.')
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .min(minimumTextLengths.handle, `Handle needs at least ${minimumTextLengths.handle} characters.`)
  .max(textLimits.handle, `Handle can be at most ${textLimits.handle} characters.`)
  .regex(/^\w*$/, 'Handle can only have letters, digits and _.');

export const accountChangesSchema = z
  .object({
    handle: handleSchema,
    displayName: createTextSchema({ label: 'Name', min: 1, max: textLimits.personName }),
    bio: createTextSchema({ label: 'Bio', max: textLimits.bio, multiline: true }),
    homeCity: createTextSchema({ label: 'Home city', max: textLimits.city }).nullable(),
    avatarPhotoId: idSchema.nullable(),
    emailOnAnswers: z.boolean(),
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export function getFirstName(displayName: string): string {
  return displayName.split(/\s/)[0] ?? displayName;
}

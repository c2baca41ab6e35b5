import * as z from 'zod';

import { calendarDateSchema, countDays, findDateRangeError } from './calendar-date';
import { countryCodeSchema } from './country';
import { idSchema, instantSchema } from './fields';
import { textLimits } from './limits';
import { createTextSchema } from './text';
import { tripItemSchema } from './trip-item';
import { userSummarySchema } from './user';

const tripRoleSchema = z.enum(['owner', 'editor']);
export type TripRole = z.infer<typeof tripRoleSchema>;

/** `user` is null when a block or a suspension hides the member from the viewer. */
const tripMemberSchema = z
  .object({
    userId: z.string(),
    role: tripRoleSchema,
    user: userSummarySchema.nullable(),
  })
  .meta({ id: 'TripMember' });
export type TripMember = z.infer<typeof tripMemberSchema>;

export const tripSummarySchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    title: z.string(),
    destination: z.string(),
    country: z.string().nullable(),
    startDate: z.string().nullable(),
    endDate: z.string().nullable(),
    bucketList: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'TripSummary' });
export type TripSummary = z.infer<typeof tripSummarySchema>;

export const tripSchema = tripSummarySchema
  .extend({
    items: z.array(tripItemSchema),
    members: z.array(tripMemberSchema),
    invitedUserIds: z.array(z.string()),
    inviteToken: z.string(),
    inviteUrl: z.string(),
  })
  .meta({ id: 'Trip' });
export type Trip = z.infer<typeof tripSchema>;

/** What the holder of an invite link sees before joining. `tripId` is set for members. */
export const invitePreviewSchema = tripSummarySchema
  .pick({ title: true, destination: true, country: true, startDate: true, endDate: true })
  .extend({ ownerName: z.string(), memberCount: z.int(), tripId: z.string().nullable() })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

type TripDates = { startDate?: string | null; endDate?: string | null };

/** The number of days, or null when a missing date leaves it open. */
export function countTripDays({ startDate, endDate }: TripDates): number | null {
  return startDate && endDate ? countDays(startDate, endDate) : null;
}

/** A day past the trip's last one becomes null: not on a day yet. */
export function clampItemDay(day: number | null, trip: TripDates): number | null {
  return day !== null && day > (countTripDays(trip) ?? Infinity) ? null : day;
}

function checkTripDates(trip: TripDates, context: z.RefinementCtx): void {
  const message = findDateRangeError(trip.startDate, trip.endDate);
  if (message !== null) context.addIssue({ code: 'custom', path: ['endDate'], message });
}

const tripFieldsSchema = z.object({
  title: createTextSchema({ label: 'Title', min: 1, max: textLimits.title }),
  destination: createTextSchema({ label: 'Destination', min: 1, max: textLimits.destination }),
  country: countryCodeSchema.nullish(),
  startDate: calendarDateSchema.nullish(),
  endDate: calendarDateSchema.nullish(),
  bucketList: z.boolean().optional(),
});

export const tripDetailsSchema = tripFieldsSchema.superRefine(checkTripDates);
export type TripDetails = z.infer<typeof tripDetailsSchema>;

export const newTripSchema = tripFieldsSchema.extend({ id: idSchema }).superRefine(checkTripDates);
export type NewTrip = z.infer<typeof newTripSchema>;

export const tripChangesSchema = tripFieldsSchema.partial().superRefine(checkTripDates);
export type TripChanges = z.infer<typeof tripChangesSchema>;
